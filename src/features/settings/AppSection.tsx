import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { THEME_SETTINGS } from '@/core/preferences';
import { ListCard } from '@/design/Card';
import { usePreferences, useUpdatePreferences } from '@/features/data/usePreferences';
import { useProfile, useUpdateProfile } from '@/features/profile/useProfile';
import { useProfileOptions } from '@/features/profile/useProfileOptions';

import { OptionRow } from './OptionRow';

export function AppSection(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const options = useProfileOptions();
  const themeOptions = THEME_SETTINGS.map((value) => ({
    value,
    title: t(`settings.themes.${value}`),
  }));
  return (
    <ListCard title={t('settings.app')}>
      <OptionRow
        title={t('profile.units')}
        icon={Ruler}
        options={options.units}
        value={profile.units}
        onSelect={(units) => updateProfile({ units })}
      />
      <OptionRow
        title={t('settings.language')}
        icon={Languages}
        options={options.language}
        value={profile.language}
        onSelect={(language) => updateProfile({ language })}
      />
      <OptionRow
        title={t('settings.theme')}
        icon={SunMoon}
        options={themeOptions}
        value={preferences.theme}
        onSelect={(theme) => updatePreferences({ theme })}
      />
    </ListCard>
  );
}
