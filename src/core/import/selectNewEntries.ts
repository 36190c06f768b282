import type { DoseEntry } from '../entities';
import type { DateRange } from '../localDate';
import type { PlannedEntries, PlannedSymptom, PlannedWeight } from './importPlan';

type DoseValues = Pick<DoseEntry, 'localDate' | 'takenAt' | 'doseMg'>;

export interface LoggedEntries {
  weights: PlannedWeight[];
  doses: DoseValues[];
  symptoms: PlannedSymptom[];
}

// An entry is already logged when the log has its value on its day or at its instant. The day finds
// what the user also typed by hand; the instant finds a UTC entry after a change of time zone.

function listWeightKeys({ localDate, date, weightKg }: PlannedWeight): string[] {
  return [localDate, date].map((time) => `${time} ${weightKg.toFixed(1)}`);
}

function listDoseKeys({ localDate, takenAt, doseMg }: DoseValues): string[] {
  return [localDate, takenAt].map((time) => `${time} ${doseMg}`);
}

function listSymptomKeys({ localDate, at, type, severity, notes }: PlannedSymptom): string[] {
  const name = type === 'other' ? notes : type;
  return [localDate, at].map((time) => `${time} ${name} ${severity}`);
}

function excludeLogged<Values, Entry extends Values>(
  entries: Entry[],
  loggedEntries: Values[],
  listKeys: (values: Values) => string[],
): Entry[] {
  const loggedKeys = new Set(loggedEntries.flatMap(listKeys));
  return entries.filter((entry) => !listKeys(entry).some((key) => loggedKeys.has(key)));
}

export function selectNewEntries(planned: PlannedEntries, logged: LoggedEntries): PlannedEntries {
  return {
    weights: excludeLogged(planned.weights, logged.weights, listWeightKeys),
    doses: excludeLogged(planned.doses, logged.doses, listDoseKeys),
    symptoms: excludeLogged(planned.symptoms, logged.symptoms, listSymptomKeys),
  };
}

/** Returns the first and the last date of `planned`, or null when it is empty. */
export function getPlannedRange({ weights, doses, symptoms }: PlannedEntries): DateRange | null {
  const dates = [...weights, ...doses, ...symptoms].map((entry) => entry.localDate).sort();
  return dates.length === 0 ? null : { startDate: dates[0], endDate: dates[dates.length - 1] };
}
