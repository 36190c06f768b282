import type { Medication } from '../entities';
import type { LocalDate } from '../localDate';
import { parseDateText, type DateFields, type DateOrder, type DateReading } from './dateText';
import type { SourceDose, SourceEntry } from './importFile';
import { listMedicationOptions, type MedicationOption } from './medicationOptions';
import { inferDateOrders, toCalendarDate } from './resolveDate';
import { parseWeightText } from './weightText';

export interface DatedEntry {
  entry: SourceEntry;
  date: DateReading | null;
}

export interface DateOrderOption {
  order: DateOrder;
  /** One of the file's dates, and what it means in `order`. Null when the file has none. */
  example: { text: string; localDate: LocalDate } | null;
}

/** A file's entries, and what the file leaves for the user to decide. */
export interface ImportAnalysis {
  datedEntries: DatedEntry[];
  /** The first weight that has no unit, or null when all have one. */
  unitlessWeight: number | null;
  /** More than one order needs an answer. */
  dateOrders: DateOrderOption[];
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

function listDateOrderOptions(datedEntries: DatedEntry[]): DateOrderOption[] {
  const dates = datedEntries.flatMap(({ entry, date }) =>
    date?.kind === 'calendar' && !date.order ? { text: entry.dateText, fields: date.fields } : [],
  );
  const orders = inferDateOrders(dates.map(({ fields }) => fields));
  const countReadings = (fields: DateFields): number =>
    new Set(orders.flatMap((order) => toCalendarDate(fields, order) ?? [])).size;
  // The best example is one text with several readings. Contradicting rows may have none.
  const candidates = [...dates.filter(({ fields }) => countReadings(fields) > 1), ...dates];
  return orders.map((order) => {
    const date = candidates.find(({ fields }) => toCalendarDate(fields, order));
    const localDate = date && toCalendarDate(date.fields, order);
    return { order, example: localDate ? { text: date.text, localDate } : null };
  });
}

export function analyzeImport(
  entries: SourceEntry[],
  medications: readonly Medication[],
): ImportAnalysis {
  const datedEntries = entries.map((entry) => ({ entry, date: parseDateText(entry.dateText) }));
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
    dateOrders: listDateOrderOptions(datedEntries),
    medicationChoices,
  };
}
