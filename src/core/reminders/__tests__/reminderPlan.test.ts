import fc from 'fast-check';

import { addDays, MS_PER_HOUR, toLocalDate } from '../../localDate';
import {
  planReminders,
  type Reminder,
  type ReminderLog,
  type ReminderPreferences,
} from '../reminderPlan';

const dailyPill = { form: 'pill', intervalDays: 1 } as const;

/** Defaults to a weekly injection with only the dose reminder on, at 08:00. */
function buildPlan(now: string, overrides: Partial<ReminderLog & ReminderPreferences>): Reminder[] {
  const input: ReminderLog & ReminderPreferences = {
    medication: { form: 'injection', intervalDays: 7 },
    lastDose: null,
    lastWeighInDate: null,
    doseReminderEnabled: true,
    doseReminderTime: '08:00',
    weighInReminderEnabled: false,
    weighInReminderTime: '07:00',
    ...overrides,
  };
  return planReminders(input, input, new Date(now));
}

it('regression 9: the reminder keeps its clock time across a daylight saving change', () => {
  setTimeZone('Europe/Berlin');
  const takenAt = '2026-03-22T08:00:00+01:00';
  const [reminder] = buildPlan(takenAt, { lastDose: { localDate: '2026-03-22' } });
  expect(reminder.date.getTime() - Date.parse(takenAt)).toBe(167 * MS_PER_HOUR);
});

it('regression 9: a time that daylight saving skips gives exactly one reminder', () => {
  setTimeZone('Europe/Berlin');
  const plan = buildPlan('2026-03-28T12:00Z', { medication: dailyPill, doseReminderTime: '02:30' });
  expect(plan.filter(({ date }) => toLocalDate(date) === '2026-03-29')).toHaveLength(1);
});

it('regression 10: a pill logged late does not move the next reminder', () => {
  const [reminder] = buildPlan('2027-01-10T09:40Z', {
    medication: dailyPill,
    lastDose: { localDate: '2027-01-10' },
    doseReminderTime: '07:00',
  });
  expect(reminder).toMatchObject({ kind: 'pill', date: new Date('2027-01-11T07:00Z') });
});

it('regression 11: reminders missed in the last 21 days are not replayed', () => {
  const [reminder] = buildPlan('2027-01-25T12:00Z', { lastDose: { localDate: '2027-01-03' } });
  expect(reminder.date).toEqual(new Date('2027-01-31T08:00Z'));
});

it("drops today's reminder once the dose is logged", () => {
  const [reminder] = buildPlan('2027-01-10T06:00Z', { lastDose: { localDate: '2027-01-10' } });
  expect(reminder.id).toBe('dose-2027-01-17');
});

it('plans no weekly reminder before the first dose', () => {
  expect(buildPlan('2027-01-10T06:00Z', {})).toEqual([]);
});

it('plans a daily reminder before the first dose', () => {
  const [reminder] = buildPlan('2027-01-10T06:00Z', { medication: dailyPill });
  expect(reminder.id).toBe('pill-2027-01-10');
});

it('plans nothing when both reminders are off', () => {
  const plan = buildPlan('2027-01-10T06:00Z', {
    medication: dailyPill,
    doseReminderEnabled: false,
  });
  expect(plan).toEqual([]);
});

it('skips the weigh-in reminder on a day that has a weigh-in', () => {
  const [reminder] = buildPlan('2027-01-10T06:00Z', {
    weighInReminderEnabled: true,
    lastWeighInDate: '2027-01-10',
  });
  expect(reminder.id).toBe('weighIn-2027-01-11');
});

it('always plans a dose reminder, only future times, and fewer than 64 requests', () => {
  const now = '2027-01-10T05:00Z';
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 28 }), fc.nat(400), (intervalDays, daysAgo) => {
      const plan = buildPlan(now, {
        medication: { form: 'injection', intervalDays },
        lastDose: { localDate: addDays('2027-01-10', -daysAgo) },
        doseReminderTime: '04:00',
        weighInReminderEnabled: true,
      });
      expect(plan.map(({ kind }) => kind)).toContain('dose');
      expect(plan.filter(({ date }) => date <= new Date(now))).toEqual([]);
      expect(plan.length).toBeLessThan(64);
    }),
  );
});
