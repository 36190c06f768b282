import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import type { Preferences } from '@/core/preferences';
import { MANROPE_TYPEFACE, SYSTEM_TYPEFACE } from '@/design/fonts';
import { createTheme, ThemeContext } from '@/design/theme';
import { createI18n } from '@/i18n/createI18n';
import type { ResolvedLocale } from '@/i18n/resolveLocale';

interface AppearanceProviderProps extends ResolvedLocale {
  themeSetting: Preferences['theme'];
  children: ReactNode;
}

/** Provides the theme and the translations. It needs no services, so it also works when they fail. */
export function AppearanceProvider({
  language,
  localeTag,
  themeSetting,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = themeSetting === 'system' ? systemMode : themeSetting;
  const typeface = language.usesSystemFont ? SYSTEM_TYPEFACE : MANROPE_TYPEFACE;
  const theme = useMemo(() => createTheme(mode, typeface), [mode, typeface]);
  const i18n = useMemo(() => createI18n({ language, localeTag }), [language, localeTag]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </I18nextProvider>
  );
}
