import { hasDoseCycle } from '../../insights/logDays';
import { addDays, countDaysBetween } from '../../localDate';
import type { Situation } from '../situation';

/** After this, the medication has probably been stopped, and the dose card alone shows the date. */
const MAX_OVERDUE_DAY_COUNT = 14;
const NEW_DOSE_DAY_COUNT = 2;

export const DOSE_ACTION_SITUATIONS = [
  {
    id: 'doseOverdue',
    topic: 'medication',
    mood: 'caring',
    action: 'logDose',
    match: ({ doseStatus, today }) =>
      doseStatus.kind === 'overdue' &&
      countDaysBetween(doseStatus.dueDate, today) <= MAX_OVERDUE_DAY_COUNT
        ? { date: doseStatus.dueDate }
        : null,
  },
  {
    id: 'injectionDue',
    topic: 'medication',
    mood: 'calm',
    action: 'logDose',
    match: ({ doseStatus, medication }) =>
      doseStatus.kind === 'due' && medication.form === 'injection' ? {} : null,
  },
  {
    id: 'pillDue',
    topic: 'medication',
    mood: 'calm',
    action: 'logDose',
    match: ({ doseStatus, medication }) =>
      doseStatus.kind === 'due' && medication.form === 'pill' ? {} : null,
  },
  {
    id: 'newDoseLevel',
    topic: 'medication',
    mood: 'calm',
    action: 'logSymptom',
    match: ({ lastDose, previousDose, today }) =>
      lastDose &&
      previousDose?.medicationId === lastDose.medicationId &&
      previousDose.doseMg !== lastDose.doseMg &&
      countDaysBetween(lastDose.localDate, today) < NEW_DOSE_DAY_COUNT
        ? { doseMg: lastDose.doseMg }
        : null,
  },
] as const satisfies readonly Situation[];

export const DOSE_NOTE_SITUATIONS = [
  {
    id: 'firstDose',
    topic: 'medication',
    mood: 'calm',
    action: 'logDose',
    match: ({ doseStatus }) => (doseStatus.kind === 'first' ? {} : null),
  },
  {
    id: 'doseLogged',
    topic: 'medication',
    mood: 'calm',
    match: ({ doseStatus, medication }) =>
      doseStatus.kind === 'takenToday' && hasDoseCycle(medication.intervalDays) ? {} : null,
  },
  {
    id: 'doseTomorrow',
    topic: 'medication',
    mood: 'calm',
    match: ({ doseStatus, today }) =>
      doseStatus.kind === 'upcoming' && doseStatus.dueDate === addDays(today, 1) ? {} : null,
  },
] as const satisfies readonly Situation[];
