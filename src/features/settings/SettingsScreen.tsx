import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/design/Text';
import { HealthSection } from '@/features/health/HealthSection';
import { Screen } from '@/features/layout/Screen';
import { LockSection } from '@/features/lock/LockSection';
import { ProSection } from '@/features/pro/ProSection';
import { TargetSummary } from '@/features/profile/TargetSummary';
import { useProfile } from '@/features/profile/useProfile';
import { RemindersSection } from '@/features/reminders/RemindersSection';

import { AppSection } from './AppSection';
import { AboutSection, DataSection } from './LinkSections';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.screens.settings')}>
      <TargetSummary profile={useProfile()} />
      <ProfileSection />
      <RemindersSection />
      <HealthSection />
      <LockSection />
      <AppSection />
      <DataSection />
      <ProSection />
      <AboutSection />
      <Text variant="caption" color="secondaryText" isCentered>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
