import type { TFunction } from 'i18next';

import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '@/core/localDate';
import {
  listWidgetDates,
  widgetSnapshotSchema,
  type WidgetColors,
  type WidgetDay,
  type WidgetSnapshot,
} from '@/core/widget/widgetSnapshot';
import { COLORS_BY_MODE, type Colors } from '@/design/colors';
import type { Formatters } from '@/i18n/formatters';

import type { WidgetFigures } from './loadWidgetFigures';

interface Localization {
  t: TFunction;
  formatters: Formatters;
  isRtl: boolean;
}

function pickWidgetColors(colors: Colors): Record<keyof WidgetColors, string> {
  const { surface, text, dose, protein, tints } = colors;
  return { background: surface, text, dose, protein, proteinTrack: tints.protein };
}

/** Describes `dueDate` as it reads on `localDate`. */
function describeDose(
  dueDate: LocalDate | null,
  localDate: LocalDate,
  { t, formatters }: Localization,
): Pick<WidgetDay, 'doseLabel' | 'doseText'> {
  const doseLabel = t('widget.nextDose');
  if (!dueDate) return { doseLabel, doseText: t('widget.noDose') };
  const daysUntilDue = countDaysBetween(localDate, dueDate);
  // No "Yesterday": an overdue day stays on the widget until the app is opened again.
  if (daysUntilDue < 0) {
    return {
      doseLabel: t('widget.doseWasDue'),
      doseText: formatters.formatDate(dueDate, 'monthDay'),
    };
  }
  if (daysUntilDue === 0) return { doseLabel, doseText: t('common.today') };
  if (daysUntilDue === 1) return { doseLabel, doseText: t('common.tomorrow') };
  const dateStyle = daysUntilDue < DAYS_PER_WEEK ? 'weekday' : 'monthDay';
  return { doseLabel, doseText: formatters.formatDate(dueDate, dateStyle) };
}

export function createWidgetSnapshot(
  figures: WidgetFigures,
  localization: Localization,
): WidgetSnapshot {
  const { today, nextDoseDate, proteinTargetG } = figures;
  const { t, formatters, isRtl } = localization;

  function describeDay(localDate: LocalDate): WidgetDay {
    const proteinG = localDate === today ? figures.proteinG : 0;
    return {
      localDate,
      ...describeDose(nextDoseDate, localDate, localization),
      proteinLabel: t('common.protein'),
      proteinText: t('common.valueOfTarget', {
        value: formatters.formatNumber(proteinG),
        target: formatters.formatGrams(proteinTargetG),
      }),
      proteinFraction: Math.min(1, proteinG / proteinTargetG),
    };
  }

  return widgetSnapshotSchema.parse({
    isRtl,
    lightColors: pickWidgetColors(COLORS_BY_MODE.light),
    darkColors: pickWidgetColors(COLORS_BY_MODE.dark),
    days: listWidgetDates(today, nextDoseDate).map(describeDay),
  });
}
