import type { Medication } from '../entities';
import { parseDateText, type DateFields, type DateOrder, type DateReading } from './dateText';
import type { SourceDose, SourceEntry } from './importFile';
import { listMedicationOptions, type MedicationOption } from './medicationOptions';
import { inferDateOrders, toCalendarDate } from './resolveDate';
import { parseWeightText } from './weightText';

export interface DatedEntry {
  entry: SourceEntry;
  date: DateReading | null;
}

/** A file's entries, and what the file leaves for the user to decide. */
export interface ImportAnalysis {
  datedEntries: DatedEntry[];
  /** The first weight that has no unit, or null when all have one. */
  unitlessWeight: number | null;
  /** More than one order needs an answer. */
  dateOrders: DateOrder[];
  /** The first date whose meaning depends on the order. */
  ambiguousDate: { text: string; fields: DateFields } | null;
  /** By `getMedicationKey`. More than one option needs an answer. */
  medicationChoices: Map<string, { name: string; options: MedicationOption[] }>;
}

export function getMedicationKey({ medicationName, form }: SourceDose): string {
  return `${form}:${medicationName.toLowerCase()}`;
}

function findUnitlessWeight(datedEntries: DatedEntry[]): number | null {
  for (const { entry, date } of datedEntries) {
    if (entry.kind !== 'weight' || entry.units || entry.skipReason || !date) continue;
    const weight = parseWeightText(entry.valueText);
    if (weight && !weight.units) return weight.value;
  }
  return null;
}

export function analyzeImport(
  entries: SourceEntry[],
  medications: readonly Medication[],
): ImportAnalysis {
  const datedEntries = entries.map((entry) => ({ entry, date: parseDateText(entry.dateText) }));
  const unorderedDates = datedEntries.flatMap(({ entry, date }) =>
    date?.kind === 'calendar' && !date.order ? { text: entry.dateText, fields: date.fields } : [],
  );
  const dateOrders = inferDateOrders(unorderedDates.map(({ fields }) => fields));
  const ambiguousDate = unorderedDates.find(
    ({ fields }) => new Set(dateOrders.map((order) => toCalendarDate(fields, order))).size > 1,
  );

  const medicationChoices: ImportAnalysis['medicationChoices'] = new Map();
  for (const entry of entries) {
    if (entry.kind !== 'dose' || entry.skipReason || !entry.medicationName) continue;
    if (medicationChoices.has(getMedicationKey(entry))) continue;
    const options = listMedicationOptions(entry.medicationName, entry.form, medications);
    medicationChoices.set(getMedicationKey(entry), { name: entry.medicationName, options });
  }

  return {
    datedEntries,
    unitlessWeight: findUnitlessWeight(datedEntries),
    dateOrders,
    ambiguousDate: ambiguousDate ?? null,
    medicationChoices,
  };
}
