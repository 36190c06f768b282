import { getDoseStatus, getNextDoseDate } from '../doseSchedule';

const weekly = { intervalDays: 7 };

it('invites the first dose when there is none', () => {
  expect(getDoseStatus(null, weekly, '2027-01-10')).toEqual({ kind: 'first' });
});

it.each([
  ['2027-01-03', 'takenToday'],
  ['2027-01-09', 'upcoming'],
  ['2027-01-10', 'due'],
])('on %s a weekly dose from 2027-01-03 is %s', (today, kind) => {
  const status = getDoseStatus({ localDate: '2027-01-03' }, weekly, today);
  expect(status).toEqual({ kind, dueDate: '2027-01-10' });
});

it('regression 11: a dose logged a day late moves the next one to that weekday', () => {
  expect(getNextDoseDate({ localDate: '2027-01-05' }, weekly)).toBe('2027-01-12');
});

it('regression 11: an overdue dose keeps its original date', () => {
  const status = getDoseStatus({ localDate: '2027-01-03' }, weekly, '2027-02-01');
  expect(status).toEqual({ kind: 'overdue', dueDate: '2027-01-10' });
});
