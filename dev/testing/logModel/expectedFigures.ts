import {
  findNewest,
  formatLocalTime,
  getModelDate,
  getModelMedication,
  listEntries,
  type EntryKind,
  type LogModel,
} from './logModel';

export const DOSE_REMINDER_TIME = '09:00';
export const WEIGH_IN_REMINDER_TIME = '07:30';
const REMINDER_DAY_COUNT = 28;

/** What the model and the app must agree on after each command. */
export interface Figures {
  kcalByDate: Record<string, number>;
  waterMlByDate: Record<string, number>;
  calorieGoal: number | undefined;
  brand: string;
  currentDoseMg: number;
  nextDoseDate: string | null;
  /** Today's header and the Achievements screen load the streak separately. */
  streakDayCounts: [number, number];
  /** Local times, as `YYYY-MM-DD HH:mm`, soonest first. */
  doseReminders: string[];
  weighInReminders: string[];
}

function shiftDate(localDate: string, dayCount: number): string {
  const date = new Date(localDate);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().split('T')[0];
}

function sumByDate({ log }: LogModel, kind: EntryKind): Record<string, number> {
  const totals: Record<string, number> = {};
  for (const { localDate, amount } of listEntries(log, kind)) {
    totals[localDate] = (totals[localDate] ?? 0) + amount;
  }
  return totals;
}

/** Counts the consecutive logged days that include yesterday, today or tomorrow, up to tomorrow. */
function countModelStreak({ log }: LogModel, today: string): number {
  const dates = new Set(log.entries.map((entry) => entry.localDate));
  const isLogged = (offset: number): boolean => offset <= 1 && dates.has(shiftDate(today, offset));
  let endOffset = [-1, 0, 1].find(isLogged);
  if (endOffset === undefined) return 0;
  while (isLogged(endOffset + 1)) endOffset++;
  let dayCount = 0;
  while (isLogged(endOffset - dayCount)) dayCount++;
  return dayCount;
}

function listReminderTimes(
  model: LogModel,
  firstDate: string,
  intervalDays: number,
  time: string,
): string[] {
  const lastDate = shiftDate(getModelDate(model), REMINDER_DAY_COUNT);
  const localTimes: string[] = [];
  for (let date = firstDate; date <= lastDate; date = shiftDate(date, intervalDays)) {
    localTimes.push(`${date} ${time}`);
  }
  const currentTime = formatLocalTime(model, model.nowMs);
  return localTimes.filter((localTime) => localTime > currentTime);
}

export function calculateExpectedFigures(model: LogModel): Figures {
  const { log } = model;
  const today = getModelDate(model);
  const { id, brand, intervalDays, initialDoseMg } = getModelMedication(log);
  const lastDose = findNewest(listEntries(log, 'dose').filter((dose) => dose.medicationId === id));
  const nextDoseDate = lastDose ? shiftDate(lastDose.localDate, intervalDays) : null;
  const firstReminderDate = nextDoseDate ?? (intervalDays === 1 ? today : null);
  const lastWeighInDate = findNewest(listEntries(log, 'weight'))?.localDate;
  const streakDayCount = countModelStreak(model, today);
  return {
    kcalByDate: sumByDate(model, 'meal'),
    waterMlByDate: sumByDate(model, 'water'),
    calorieGoal: log.calorieGoal,
    brand,
    currentDoseMg: lastDose?.amount ?? initialDoseMg,
    nextDoseDate,
    streakDayCounts: [streakDayCount, streakDayCount],
    doseReminders: firstReminderDate
      ? listReminderTimes(model, firstReminderDate, intervalDays, DOSE_REMINDER_TIME)
      : [],
    weighInReminders: listReminderTimes(model, today, 1, WEIGH_IN_REMINDER_TIME).filter(
      (localTime) => localTime.split(' ')[0] !== lastWeighInDate,
    ),
  };
}
