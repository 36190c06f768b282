import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '@/design/Button';
import { Tully } from '@/design/coach/Tully';
import { HeaderGradient } from '@/design/HeaderGradient';
import { IconTile } from '@/design/Icon';
import { Column, Row } from '@/design/layout';
import { METRIC_ICONS } from '@/design/metricIcons';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { useRestoreBackup } from '@/features/backup/useRestoreBackup';
import { usePreferences, useUpdatePreferences } from '@/features/data/usePreferences';
import { LightStatusBar } from '@/features/layout/LightStatusBar';
import { OptionSheet } from '@/features/overlays/OptionSheet';
import { useSheet } from '@/features/overlays/useSheet';
import { useProfileOptions } from '@/features/profile/useProfileOptions';

const BENEFITS = [
  { name: 'log', icon: METRIC_ICONS.injection, tone: 'dose' },
  { name: 'coach', icon: Sparkles, tone: 'protein' },
  { name: 'private', icon: ShieldCheck, tone: 'primary' },
] as const;

const PANEL_RADIUS = 32;

function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { onboardingLanguage } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const options = useProfileOptions().language;
  const label = t('settings.language');
  const sheet = (
    <OptionSheet
      label={label}
      options={options}
      value={onboardingLanguage}
      onSelect={(language) => updatePreferences({ onboardingLanguage: language })}
    />
  );
  return (
    <IconButton icon={Languages} label={label} color="onHeader" onPress={() => openSheet(sheet)} />
  );
}

export function WelcomePage({ onStart }: { onStart(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { startRestore, isBusy } = useRestoreBackup();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.page}>
      <LightStatusBar />
      <View style={[styles.hero, { paddingTop: insets.top }]}>
        <HeaderGradient />
        <Row justify="flex-end">
          <LanguageButton />
        </Row>
        <Column gap="xs" align="center" justify="center" style={styles.brand}>
          <Tully width={200} />
          <Text role="heading" variant="figure" color="onHeader" isCentered>
            {t('common.appName')}
          </Text>
          <Text variant="heading" weight="regular" color="onHeader" isCentered>
            {t('onboarding.tagline')}
          </Text>
        </Column>
      </View>
      <Column gap="lg" style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>
        {BENEFITS.map(({ name, icon, tone }) => (
          <Row key={name} gap="lg">
            <IconTile icon={icon} tone={tone} size={48} />
            <Column gap="none" fills>
              <Text variant="heading">{t(`onboarding.benefits.${name}.title`)}</Text>
              <Text color="secondaryText">{t(`onboarding.benefits.${name}.description`)}</Text>
            </Column>
          </Row>
        ))}
        <Column gap="xs" style={styles.actions}>
          <Button label={t('onboarding.start')} onPress={onStart} />
          <Button
            label={t('onboarding.restore')}
            variant="plain"
            isBusy={isBusy}
            onPress={startRestore}
          />
        </Column>
      </Column>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flexGrow: 1 },
  hero: { flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: PANEL_RADIUS + spacing.xxl },
  brand: { flexGrow: 1 },
  panel: {
    marginTop: -PANEL_RADIUS,
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    borderTopStartRadius: PANEL_RADIUS,
    borderTopEndRadius: PANEL_RADIUS,
    backgroundColor: colors.surface,
  },
  actions: { marginTop: spacing.xl },
}));
