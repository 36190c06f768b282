import { getDoseLevelKey, listDosePeriods } from '@/core/doses/dosePeriods';
import { analyzeLog } from '@/core/insights/analyzeLog';
import {
  listBoundaryDates,
  summarizeDoseLevels,
  type DoseLevel,
} from '@/core/insights/doseVersusLoss';
import { summarizeDoseWeek, type DoseWeekDay } from '@/core/insights/doseWeek';
import { getAnalysisRange, type InsightLog } from '@/core/insights/logDays';
import { mergeInsights, type MergedInsight } from '@/core/insights/mergeInsights';
import { LIMITS } from '@/core/limits';
import { extendRangeStart, toLocalDate, type LocalDate } from '@/core/localDate';
import type { Database } from '@/db/database';
import {
  listDailyNutrition,
  listDailyWater,
  listDailyWeights,
} from '@/db/repositories/dailyTotalsRepository';
import { listDoses } from '@/db/repositories/doseRepository';
import {
  listDoseHistory,
  listInsights,
  listWeightsOnDates,
  replaceInsights,
} from '@/db/repositories/insightRepository';
import { getCurrentMedication, listMedications } from '@/db/repositories/medicationRepository';
import { listSymptoms } from '@/db/repositories/symptomRepository';
import { logError } from '@/services/logError';

export interface InsightsData {
  insights: MergedInsight[];
  loggedDayCount: number;
  /** Null for a medication without a dose cycle. */
  doseWeek: DoseWeekDay[] | null;
}

export interface DoseLevelsData {
  levels: DoseLevel[];
  latestLevelKey: string | null;
}

async function loadInsightLog(
  database: Database,
  proteinTargetG: number,
  today: LocalDate,
): Promise<InsightLog> {
  const range = getAnalysisRange(today);
  const doseRange = extendRangeStart(range, LIMITS.intervalDays.max);
  const [medications, doses, dailyNutrition, dailyWater, dailyWeights, symptoms] =
    await Promise.all([
      listMedications(database),
      listDoses(database, doseRange),
      listDailyNutrition(database, range),
      listDailyWater(database, range),
      // The plateau rule also reads today's weigh-in.
      listDailyWeights(database, { ...range, endDate: today }),
      listSymptoms(database, range),
    ]);
  const cycleDoses = doses.flatMap(({ localDate, medicationId }) => {
    const medication = medications.find(({ id }) => id === medicationId);
    return medication ? { localDate, intervalDays: medication.intervalDays } : [];
  });
  return {
    today,
    proteinTargetG,
    doses: cycleDoses,
    dailyNutrition,
    dailyWater,
    dailyWeights,
    symptoms,
  };
}

async function loadInsightsData(
  database: Database,
  proteinTargetG: number,
  now: Date,
): Promise<InsightsData> {
  const log = await loadInsightLog(database, proteinTargetG, toLocalDate(now));
  const medication = await getCurrentMedication(database);
  const { days, loggedDayCount, findings } = analyzeLog(log);
  return {
    insights: mergeInsights(await listInsights(database), findings, now),
    loggedDayCount,
    doseWeek: medication && summarizeDoseWeek(days, medication.intervalDays),
  };
}

/** Analyzes and stores in one transaction, so that no insight outlives a concurrent restore. */
export async function refreshInsights(
  database: Database,
  proteinTargetG: number,
  now: Date,
): Promise<InsightsData> {
  try {
    return await database.transaction(async (transaction) => {
      const data = await loadInsightsData(transaction, proteinTargetG, now);
      await replaceInsights(transaction, data.insights);
      return data;
    });
  } catch (error) {
    // A failed write must not hide the insights. The next refresh stores them again.
    logError(error);
    return loadInsightsData(database, proteinTargetG, now);
  }
}

export async function loadDoseLevels(
  database: Database,
  today: LocalDate,
): Promise<DoseLevelsData> {
  const [doses, medications] = await Promise.all([
    listDoseHistory(database),
    listMedications(database),
  ]);
  const periods = listDosePeriods(doses, medications, today);
  const weights = await listWeightsOnDates(database, listBoundaryDates(periods));
  const latestPeriod = periods.at(-1);
  return {
    levels: summarizeDoseLevels(periods, weights),
    latestLevelKey: latestPeriod ? getDoseLevelKey(latestPeriod) : null,
  };
}
