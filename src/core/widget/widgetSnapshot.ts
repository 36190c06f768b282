import * as z from 'zod';

import { addDays, listDates, type LocalDate } from '../localDate';

// targets/widget/WidgetSnapshot.swift decodes the same JSON.

const colorSchema = z.templateLiteral(['#', z.string().regex(/^[\dA-Fa-f]{6}$/)]);

const widgetColorsSchema = z.object({
  background: colorSchema,
  text: colorSchema,
  dose: colorSchema,
  protein: colorSchema,
  proteinTrack: colorSchema,
});

const widgetDaySchema = z.object({
  localDate: z.iso.date(),
  doseLabel: z.string(),
  doseText: z.string(),
  proteinLabel: z.string(),
  proteinText: z.string(),
  proteinFraction: z.number().min(0).max(1),
});

/** Holds finished text for today and the coming days, so a widget needs no rules or catalogs. */
export const widgetSnapshotSchema = z.object({
  isRtl: z.boolean(),
  lightColors: widgetColorsSchema,
  darkColors: widgetColorsSchema,
  /** Oldest first. The last day also applies to every later date. */
  days: z.array(widgetDaySchema).min(1),
});

export type WidgetColors = z.infer<typeof widgetColorsSchema>;
export type WidgetDay = z.infer<typeof widgetDaySchema>;
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

/**
 * Returns the dates from `today` to the first one after which the widget no longer changes: protein
 * has restarted at 0 and the dose is overdue.
 */
export function listWidgetDates(today: LocalDate, nextDoseDate: LocalDate | null): LocalDate[] {
  const lastChangingDate = nextDoseDate && nextDoseDate > today ? nextDoseDate : today;
  return listDates({ startDate: today, endDate: addDays(lastChangingDate, 1) });
}

/** Falls back to the first day when `today` precedes the snapshot, as after travelling west. */
export function selectWidgetDay({ days }: WidgetSnapshot, today: LocalDate): WidgetDay {
  return days.filter((day) => day.localDate <= today).at(-1) ?? days[0];
}
