import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/features/data/clock';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { usePreferencesQuery } from '@/features/data/usePreferences';
import { ProfileContext, useOptionalProfile } from '@/features/profile/useProfile';
import { getProfile } from '@/db/repositories/profileRepository';
import { createFormatters } from '@/i18n/formatters';
import { resolveLocale } from '@/i18n/resolveLocale';
import { FormattersContext } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { AppearanceProvider } from './AppearanceProvider';
import { StartupFailureScreen } from './StartupFailureScreen';

/** Loads the profile and the preferences, then provides the language, theme and formats they set. */
export function UserSettingsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { locale } = useServices();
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
    locale.getPhoneLocale().languageTags,
  );
  return (
    <ProfileContext value={profile}>
      <AppearanceProvider
        language={language}
        localeTag={localeTag}
        themeSetting={preferences.theme}
      >
        <FormattersProvider localeTag={localeTag}>{children}</FormattersProvider>
      </AppearanceProvider>
    </ProfileContext>
  );
}

function FormattersProvider({
  localeTag,
  children,
}: {
  localeTag: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { uses24HourClock, firstWeekdayIndex } = useServices().locale.getPhoneLocale();
  const units = useOptionalProfile()?.units ?? 'kg';
  const today = useToday();
  const formatters = useMemo(
    () => createFormatters(t, { localeTag, units, today, uses24HourClock, firstWeekdayIndex }),
    [t, localeTag, units, today, uses24HourClock, firstWeekdayIndex],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
