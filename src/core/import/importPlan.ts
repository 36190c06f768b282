import type { DoseEntry, SymptomEntry, WeightEntry } from '../entities';
import type { SkipReason } from './importFile';
import type { MedicationOption } from './medicationOptions';

export type PlannedWeight = Omit<WeightEntry, 'id'>;
export type PlannedDose = Omit<DoseEntry, 'id' | 'medicationId'> & { medication: MedicationOption };
export type PlannedSymptom = Omit<SymptomEntry, 'id'>;

/** Valid entries without ids, oldest first. */
export interface PlannedEntries {
  weights: PlannedWeight[];
  doses: PlannedDose[];
  symptoms: PlannedSymptom[];
}

export interface SkippedRow {
  /** Null for a JSON file. */
  rowNumber: number | null;
  /** The file's own date and value. */
  text: string;
  reason: SkipReason;
}

export interface ImportPlan extends PlannedEntries {
  skippedRows: SkippedRow[];
}

export function countPlannedEntries({ weights, doses, symptoms }: PlannedEntries): number {
  return weights.length + doses.length + symptoms.length;
}
