import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SYSTEM_LANGUAGE } from '@/i18n/languages';
import { resolveLocale } from '@/i18n/resolveLocale';
import { createDeviceLocale } from '@/services/locale/createDeviceLocale';

import { AppearanceProvider } from './AppearanceProvider';
import { FailurePage } from './FailurePage';

interface StartupFailureProps {
  onRetry(): void;
}

function StartupFailureMessage({ onRetry }: StartupFailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FailurePage
      title={t('shell.startupFailedTitle')}
      message={t('shell.startupFailedMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Uses the phone's language and theme, because the user's settings could not be read. */
export function StartupFailureScreen({ onRetry }: StartupFailureProps): ReactElement {
  const { languageTags } = createDeviceLocale().getPhoneLocale();
  return (
    <AppearanceProvider {...resolveLocale(SYSTEM_LANGUAGE, languageTags)} themeSetting="system">
      <StartupFailureMessage onRetry={onRetry} />
    </AppearanceProvider>
  );
}
