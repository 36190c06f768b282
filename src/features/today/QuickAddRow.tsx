import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/design/Icon';
import { Row } from '@/design/layout';
import { METRIC_ICONS } from '@/design/metricIcons';
import { Text } from '@/design/Text';
import { useIsLargeText } from '@/design/textSpace';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { DoseSheet } from '@/features/doses/DoseSheet';
import { AddMealSheet } from '@/features/meals/AddMealSheet';
import { useCurrentMedicationQuery } from '@/features/medication/useMedications';
import { useSheet } from '@/features/overlays/useSheet';
import { SymptomSheet } from '@/features/symptoms/SymptomSheet';
import { getGlassMl, useAddWater } from '@/features/water/useWater';
import { WeightSheet } from '@/features/weight/WeightSheet';
import { useFormatters } from '@/i18n/useFormatters';

/** Below this width, five labels fit on one line only in smaller type. */
const MIN_FULL_SIZE_LABEL_WIDTH = 360;

export function QuickAddRow(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_FULL_SIZE_LABEL_WIDTH;
  const isLargeText = useIsLargeText();
  const { units, formatVolume } = useFormatters();
  const { openSheet } = useSheet();
  const addWater = useAddWater();
  const medicationForm = useCurrentMedicationQuery().data?.form ?? 'injection';
  const glassMl = getGlassMl(units);

  const actions = [
    {
      label: t('common.dose'),
      name: t('today.logDose'),
      icon: METRIC_ICONS[medicationForm],
      tone: 'dose',
      onPress: () => openSheet(<DoseSheet />),
    },
    {
      label: t('common.weight'),
      name: t('today.logWeight'),
      icon: METRIC_ICONS.weight,
      tone: 'primary',
      onPress: () => openSheet(<WeightSheet />),
    },
    {
      label: t('common.meal'),
      name: t('today.logMeal'),
      icon: METRIC_ICONS.meal,
      tone: 'protein',
      onPress: () => openSheet(<AddMealSheet />),
    },
    {
      label: t('common.symptom'),
      name: t('symptoms.add'),
      icon: METRIC_ICONS.symptom,
      tone: 'symptom',
      onPress: () => openSheet(<SymptomSheet />),
    },
    {
      label: t('common.water'),
      name: t('water.addAmount', { amount: formatVolume(glassMl) }),
      icon: METRIC_ICONS.water,
      tone: 'water',
      onPress: () => addWater(glassMl),
    },
  ] as const;

  return (
    <Row gap="xs" align="flex-start" justify="center" wraps style={styles.row}>
      {actions.map(({ label, name, icon, tone, onPress }) => (
        <Touchable
          key={tone}
          aria-label={name}
          onPress={onPress}
          style={[styles.action, isLargeText && styles.wideAction]}
        >
          <View style={[styles.tile, isNarrow && styles.narrowTile]}>
            <Icon icon={icon} color={tone} size={24} />
          </View>
          <Text variant="caption" weight="bold" isCentered style={isNarrow && styles.narrowLabel}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ raisedSurface }) => ({
  row: { rowGap: spacing.md },
  narrowTile: { width: 48, height: 48 },
  narrowLabel: { fontSize: 11 },
  action: { flexGrow: 1, minWidth: '17%', alignItems: 'center', gap: spacing.xs },
  wideAction: { minWidth: '30%' },
  tile: {
    ...raisedSurface,
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
}));
