import type { TFunction } from 'i18next';

import type { BadgeStatus } from '@/core/achievements/badges';
import { convertKgToUnits } from '@/core/units';
import type { Formatters } from '@/i18n/formatters';

function formatWholeWeight(formatters: Formatters, weightKg: number): string {
  const { formatNumber, formatQuantity, units, weightUnit } = formatters;
  return formatQuantity(formatNumber(convertKgToUnits(weightKg, units)), weightUnit);
}

export function getBadgeTitle(t: TFunction, formatters: Formatters, badge: BadgeStatus): string {
  switch (badge.kind) {
    case 'first_dose':
      return t('achievements.firstDose');
    case 'protein':
      return t('achievements.proteinWeek');
    case 'streak':
      return t('achievements.streak', { count: badge.threshold });
    case 'weight':
      return t('achievements.weightLost', {
        weight: formatWholeWeight(formatters, badge.threshold),
      });
  }
}

/** For a badge that is not yet earned. */
export function describeBadgeProgress(
  t: TFunction,
  formatters: Formatters,
  badge: BadgeStatus,
): string {
  const { kind, progress, threshold } = badge;
  switch (kind) {
    case 'first_dose':
      return t('achievements.firstDoseHint');
    case 'protein':
    case 'streak':
      return t('common.valueOfTarget', {
        value: formatters.formatNumber(progress),
        target: t('achievements.days', { count: threshold }),
      });
    case 'weight':
      return t('common.valueOfTarget', {
        value: formatters.formatWeightValue(progress),
        target: formatWholeWeight(formatters, threshold),
      });
  }
}
