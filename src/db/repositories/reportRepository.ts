import { min } from 'drizzle-orm';

import { MAX_PERIOD_TAIL_DAY_COUNT } from '@/core/doses/dosePeriods';
import { extendRangeStart, type DateRange, type LocalDate } from '@/core/localDate';
import type { ReportLog } from '@/core/reports/rangeSummary';
import { TREND_DAY_COUNT } from '@/core/weight/weightTrend';

import type { Database } from '../database';
import { doses, meals, symptoms, water, weights } from '../schema';
import { listDailyNutrition, listDailyWater, listDailyWeights } from './dailyTotalsRepository';
import { listDoses } from './doseRepository';
import { listMedications } from './medicationRepository';
import { listSymptoms } from './symptomRepository';

/** Also reads the earlier doses and weights that the schedule and the trend in `range` depend on. */
export async function getReportLog(database: Database, range: DateRange): Promise<ReportLog> {
  const doseRange = extendRangeStart(range, MAX_PERIOD_TAIL_DAY_COUNT);
  const weightRange = extendRangeStart(range, TREND_DAY_COUNT);
  return {
    doses: await listDoses(database, doseRange),
    medications: await listMedications(database),
    dailyWeights: await listDailyWeights(database, weightRange),
    dailyNutrition: await listDailyNutrition(database, range),
    dailyWater: await listDailyWater(database, range),
    symptoms: await listSymptoms(database, range),
  };
}

/** Returns the date of the oldest entry that a report can show, or null for an empty log. */
export async function getFirstLogDate(database: Database): Promise<LocalDate | null> {
  const rows = await Promise.all(
    [doses, weights, meals, water, symptoms].map((table) =>
      database.select({ firstDate: min(table.localDate) }).from(table),
    ),
  );
  const firstDates = rows.flatMap(([{ firstDate }]) => firstDate ?? []);
  return firstDates.sort().at(0) ?? null;
}
