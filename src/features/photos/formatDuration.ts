import type { TFunction } from 'i18next';

import { DAYS_PER_WEEK } from '@/core/localDate';

const MIN_DAY_COUNT_FOR_WEEKS = 4 * DAYS_PER_WEEK;

/** Returns "20 days" or "12 weeks". */
export function formatDuration(t: TFunction, dayCount: number): string {
  if (dayCount < MIN_DAY_COUNT_FOR_WEEKS) return t('photos.days', { count: dayCount });
  return t('photos.weeks', { count: Math.round(dayCount / DAYS_PER_WEEK) });
}
