import { useTranslation } from 'react-i18next';

import type { Nutrition } from '@/core/meals/nutrition';
import type { ProgressProps } from '@/design/ProgressBar';
import { useProfile } from '@/features/profile/useProfile';
import { useFormatters } from '@/i18n/useFormatters';

export interface NutrientProgress extends Required<ProgressProps> {
  /** "54 g" */
  amountText: string;
  /** "of 85 g" */
  targetText: string;
}

/** Returns protein, then calories, each against its target in the profile. */
export function useNutrientProgress({ proteinG, kcal }: Nutrition): NutrientProgress[] {
  const { t } = useTranslation();
  const { formatGrams, formatKcal, formatNumber } = useFormatters();
  const { proteinTargetG, calorieGoal } = useProfile();
  const describeAmount = (
    value: string,
    target: string,
  ): Omit<NutrientProgress, 'label' | 'tone' | 'ratio'> => ({
    amountText: value,
    targetText: t('meals.ofTarget', { target }),
    valueText: t('common.valueOfTarget', { value, target }),
  });
  return [
    {
      label: t('common.protein'),
      tone: 'protein',
      ratio: proteinG / proteinTargetG,
      ...describeAmount(formatGrams(proteinG), formatGrams(proteinTargetG)),
    },
    {
      label: t('common.calories'),
      tone: 'calories',
      ratio: kcal / calorieGoal,
      ...describeAmount(formatNumber(kcal), formatKcal(calorieGoal)),
    },
  ];
}
