import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getProfile } from '@/db/repositories/profileRepository';
import { useToday } from '@/features/data/clock';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { useOnResume } from '@/features/data/useOnResume';
import { usePreferencesQuery } from '@/features/data/usePreferences';
import { ProfileContext, useOptionalProfile } from '@/features/profile/useProfile';
import { createFormatters } from '@/i18n/formatters';
import { resolveLocale } from '@/i18n/resolveLocale';
import { FormattersContext } from '@/i18n/useFormatters';
import type { PhoneLocale } from '@/services/locale/locale';
import { useServices } from '@/services/useServices';

import { AppearanceProvider } from './AppearanceProvider';
import { StartupFailureScreen } from './StartupFailureScreen';

/** Android keeps the app running when the user changes the language, region or clock format. */
function usePhoneLocale(): PhoneLocale {
  const { locale } = useServices();
  const [phoneLocale, setPhoneLocale] = useState(() => locale.getPhoneLocale());
  useOnResume(() => setPhoneLocale(locale.getPhoneLocale()));
  return phoneLocale;
}

/** Loads the profile and the preferences, then provides the language, theme and formats they set. */
export function UserSettingsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const phoneLocale = usePhoneLocale();
  const profileQuery = useDatabaseQuery({
    key: ['profile'],
    tables: ['profiles'],
    load: getProfile,
  });
  const preferencesQuery = usePreferencesQuery();
  const { data: profile } = profileQuery;
  const { data: preferences } = preferencesQuery;

  if (profile === undefined || preferences === undefined) {
    if (!profileQuery.isError && !preferencesQuery.isError) return null;
    return (
      <StartupFailureScreen
        onRetry={() => void Promise.all([profileQuery.refetch(), preferencesQuery.refetch()])}
      />
    );
  }

  const { language, localeTag } = resolveLocale(
    profile?.language ?? preferences.onboardingLanguage,
    phoneLocale.languageTags,
  );
  return (
    <ProfileContext value={profile}>
      <AppearanceProvider
        language={language}
        localeTag={localeTag}
        themeSetting={preferences.theme}
      >
        <FormattersProvider localeTag={localeTag} phoneLocale={phoneLocale}>
          {children}
        </FormattersProvider>
      </AppearanceProvider>
    </ProfileContext>
  );
}

function FormattersProvider({
  localeTag,
  phoneLocale: { uses24HourClock, firstWeekdayIndex },
  children,
}: {
  localeTag: string;
  phoneLocale: PhoneLocale;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const units = useOptionalProfile()?.units ?? 'kg';
  const today = useToday();
  const formatters = useMemo(
    () => createFormatters(t, { localeTag, units, today, uses24HourClock, firstWeekdayIndex }),
    [t, localeTag, units, today, uses24HourClock, firstWeekdayIndex],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
