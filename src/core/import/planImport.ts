import { symptomEntrySchema, weightEntrySchema, type Units } from '../entities';
import { MAX_NOTES_LENGTH } from '../limits';
import { toLocalDate, type Timestamp } from '../localDate';
import { isDoseAccepted } from '../medication/catalog';
import { convertUnitsToKg } from '../units';
import { getMedicationKey, type DatedEntry, type ImportAnalysis } from './analyzeImport';
import type { DateOrder } from './dateText';
import type { SkipReason, SourceDose, SourceSymptom, SourceWeight } from './importFile';
import type {
  ImportPlan,
  PlannedDose,
  PlannedSymptom,
  PlannedWeight,
  SkippedRow,
} from './importPlan';
import type { MedicationOption } from './medicationOptions';
import { resolveDate } from './resolveDate';
import { parseWeightText } from './weightText';

export interface ImportAnswers {
  units?: Units;
  dateOrder?: DateOrder;
  /** The index of the chosen option, by the key of `medicationChoices`. */
  medicationIndexes?: Record<string, number>;
}

export type PlanImportResult =
  | { status: 'planned'; plan: ImportPlan }
  | { status: 'date_order_required' | 'unit_required' | 'medication_required' };

const MAX_SKIPPED_TEXT_LENGTH = 80;

function planWeight(
  source: SourceWeight,
  { instant, localDate }: Timestamp,
  answeredUnits: Units | undefined,
): PlannedWeight | SkipReason {
  const weight = parseWeightText(source.valueText);
  const units = weight?.units ?? source.units ?? answeredUnits;
  if (!weight || !units) return 'invalid_value';
  const weightKg = convertUnitsToKg(weight.value, units);
  if (!weightEntrySchema.shape.weightKg.safeParse(weightKg).success) return 'out_of_range';
  return { date: instant, localDate, weightKg, source: 'manual', externalId: null };
}

function planDose(
  { doseMg, site, notes }: SourceDose,
  { instant, localDate }: Timestamp,
  medication: MedicationOption | undefined,
): PlannedDose | SkipReason {
  if (doseMg === null || !medication) return 'invalid_value';
  if (!isDoseAccepted(doseMg, medication)) return 'out_of_range';
  return {
    medication,
    takenAt: instant,
    localDate,
    doseMg,
    site: medication.form === 'injection' ? site : null,
    notes: notes.slice(0, MAX_NOTES_LENGTH),
  };
}

function planSymptom(
  { type, severity, notes }: SourceSymptom,
  { instant, localDate }: Timestamp,
): PlannedSymptom | SkipReason {
  if (severity === null) return 'invalid_value';
  if (!symptomEntrySchema.shape.severity.safeParse(severity).success) return 'out_of_range';
  return { at: instant, localDate, type, severity, notes: notes.slice(0, MAX_NOTES_LENGTH) };
}

/** Appends `result` to `entries`, or returns it if it is a reason to skip. */
function appendEntry<Entry extends object>(
  entries: Entry[],
  result: Entry | SkipReason,
): SkipReason | null {
  if (typeof result === 'string') return result;
  entries.push(result);
  return null;
}

function toSkippedRow({ entry, date }: DatedEntry, reason: SkipReason): SkippedRow {
  const dateText = date?.kind === 'unix' ? toLocalDate(new Date(date.epochMs)) : entry.dateText;
  const text = [dateText, entry.valueText].filter(Boolean).join(' · ');
  return { rowNumber: entry.rowNumber, reason, text: text.slice(0, MAX_SKIPPED_TEXT_LENGTH) };
}

function sortByInstant<Entry>(entries: Entry[], getInstant: (entry: Entry) => string): void {
  entries.sort((first, second) => Date.parse(getInstant(first)) - Date.parse(getInstant(second)));
}

/** Validates each entry, once every open question has an answer. */
export function planImport(
  { datedEntries, dateOrders, unitlessWeight, medicationChoices }: ImportAnalysis,
  answers: ImportAnswers,
  now: Date,
): PlanImportResult {
  const dateOrder = dateOrders.length > 1 ? answers.dateOrder : dateOrders[0].order;
  if (!dateOrder) return { status: 'date_order_required' };
  if (unitlessWeight !== null && !answers.units) return { status: 'unit_required' };
  const medications = new Map<string, MedicationOption>();
  for (const [key, { options }] of medicationChoices) {
    const optionIndex = options.length > 1 ? answers.medicationIndexes?.[key] : 0;
    if (optionIndex === undefined) return { status: 'medication_required' };
    medications.set(key, options[optionIndex]);
  }

  const today = toLocalDate(now);
  const plan: ImportPlan = { weights: [], doses: [], symptoms: [], skippedRows: [] };
  const addEntry = ({ entry, date }: DatedEntry): SkipReason | null => {
    if (entry.skipReason) return entry.skipReason;
    const timestamp = date && resolveDate(date, dateOrder, now);
    if (!timestamp) return 'invalid_date';
    if (timestamp.localDate > today) return 'future_date';
    switch (entry.kind) {
      case 'weight':
        return appendEntry(plan.weights, planWeight(entry, timestamp, answers.units));
      case 'dose': {
        const medication = medications.get(getMedicationKey(entry));
        return appendEntry(plan.doses, planDose(entry, timestamp, medication));
      }
      case 'symptom':
        return appendEntry(plan.symptoms, planSymptom(entry, timestamp));
    }
  };

  for (const datedEntry of datedEntries) {
    const reason = addEntry(datedEntry);
    if (reason) plan.skippedRows.push(toSkippedRow(datedEntry, reason));
  }
  sortByInstant(plan.weights, (weight) => weight.date);
  sortByInstant(plan.doses, (dose) => dose.takenAt);
  sortByInstant(plan.symptoms, (symptom) => symptom.at);
  return { status: 'planned', plan };
}
