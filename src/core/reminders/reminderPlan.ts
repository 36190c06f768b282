import { getNextDoseDate } from '../doses/doseSchedule';
import type { DoseEntry, Medication } from '../entities';
import {
  addDays,
  countDaysBetween,
  listDates,
  toDateAtTime,
  toLocalDate,
  type LocalDate,
} from '../localDate';
import type { Preferences } from '../preferences';

export const REMINDER_KINDS = ['dose', 'pill', 'weighIn'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** Covers the longest interval. Two daily reminders stay under the iOS limit of 64 requests. */
const PLANNED_DAY_COUNT = 28;

export interface Reminder {
  /** Unique for a kind and a day, so scheduling a reminder again replaces it. */
  id: string;
  kind: ReminderKind;
  date: Date;
}

/** Times are `HH:mm` in the phone's current time zone. */
export type ReminderPreferences = Pick<
  Preferences,
  'doseReminderEnabled' | 'doseReminderTime' | 'weighInReminderEnabled' | 'weighInReminderTime'
>;

export interface ReminderLog {
  medication: Pick<Medication, 'form' | 'intervalDays'>;
  lastDose: Pick<DoseEntry, 'localDate'> | null;
  lastWeighInDate: LocalDate | null;
}

export function toReminderDate(localDate: LocalDate, time: string): Date {
  const [hour, minute] = time.split(':').map(Number);
  return toDateAtTime(localDate, hour, minute);
}

function createReminder(kind: ReminderKind, localDate: LocalDate, time: string): Reminder {
  return { id: `${kind}-${localDate}`, kind, date: toReminderDate(localDate, time) };
}

/** Repeats at the interval from the due date, so an unlogged dose does not end the reminders. */
function planDoseReminders(log: ReminderLog, dates: LocalDate[], time: string): Reminder[] {
  const { medication, lastDose } = log;
  const isDaily = medication.intervalDays === 1;
  const dueDate = getNextDoseDate(lastDose, medication) ?? (isDaily ? dates[0] : null);
  if (dueDate === null) return [];
  return dates
    .filter((date) => date >= dueDate)
    .filter((date) => countDaysBetween(dueDate, date) % medication.intervalDays === 0)
    .map((date) => createReminder(medication.form === 'pill' ? 'pill' : 'dose', date, time));
}

function planWeighInReminders(log: ReminderLog, dates: LocalDate[], time: string): Reminder[] {
  return dates
    .filter((date) => date !== log.lastWeighInDate)
    .map((date) => createReminder('weighIn', date, time));
}

/** Returns every reminder that should be scheduled at `now`. None is in the past. */
export function planReminders(
  log: ReminderLog,
  settings: ReminderPreferences,
  now: Date,
): Reminder[] {
  const today = toLocalDate(now);
  const dates = listDates({ startDate: today, endDate: addDays(today, PLANNED_DAY_COUNT) });
  const doseReminders = settings.doseReminderEnabled
    ? planDoseReminders(log, dates, settings.doseReminderTime)
    : [];
  const weighInReminders = settings.weighInReminderEnabled
    ? planWeighInReminders(log, dates, settings.weighInReminderTime)
    : [];
  return [...doseReminders, ...weighInReminders].filter(({ date }) => date > now);
}
