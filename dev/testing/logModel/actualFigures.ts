import type { TFunction } from 'i18next';

import { getNextDoseDate } from '@/core/doses/doseSchedule';
import { ALL_DATES, toLocalDate } from '@/core/localDate';
import { listDailyNutrition, listDailyWater } from '@/db/repositories/dailyTotalsRepository';
import { getProfile } from '@/db/repositories/profileRepository';
import { getCurrentStreak } from '@/db/repositories/streakRepository';
import { loadAchievements } from '@/features/achievements/loadAchievements';
import { requireDoseSchedule } from '@/features/medication/loadDoseSchedule';
import { loadReminderLog, reconcileReminders } from '@/features/reminders/reconcileReminders';

import { buildProfile } from '../builders';
import { DOSE_REMINDER_TIME, WEIGH_IN_REMINDER_TIME, type Figures } from './expectedFigures';
import type { AppUnderTest } from './logCommand';

const REMINDER_SETTINGS = {
  doseReminderEnabled: true,
  doseReminderTime: DOSE_REMINDER_TIME,
  weighInReminderEnabled: true,
  weighInReminderTime: WEIGH_IN_REMINDER_TIME,
};
const translateToKey = ((key: string) => key) as TFunction;

/** Reconciles the reminders, as the app does after each change, and loads what the screens load. */
export async function loadActualFigures(
  services: AppUnderTest,
  formatTime: (timeMs: number) => string,
): Promise<Figures> {
  const { database, clock, notifications } = services;
  const today = toLocalDate(clock.getNow());
  await reconcileReminders(
    services,
    await loadReminderLog(database),
    REMINDER_SETTINGS,
    translateToKey,
  );
  const listTimes = (isWeighIn: boolean): string[] =>
    notifications
      .listScheduled()
      .filter(({ kind }) => (kind === 'weighIn') === isWeighIn)
      .map(({ date }) => formatTime(date.getTime()));

  const { medication, lastDose } = await requireDoseSchedule(database);
  const dailyNutrition = await listDailyNutrition(database, ALL_DATES);
  const dailyWater = await listDailyWater(database, ALL_DATES);
  const achievements = await loadAchievements(database, buildProfile(), today);
  return {
    kcalByDate: Object.fromEntries(dailyNutrition.map((day) => [day.localDate, day.kcal])),
    waterMlByDate: Object.fromEntries(dailyWater.map((day) => [day.localDate, day.ml])),
    calorieGoal: (await getProfile(database))?.calorieGoal,
    brand: medication.brand,
    currentDoseMg: medication.currentDoseMg,
    nextDoseDate: getNextDoseDate(lastDose, medication),
    streakDayCounts: [await getCurrentStreak(database, today), achievements.currentStreakDayCount],
    doseReminders: listTimes(false),
    weighInReminders: listTimes(true),
  };
}
