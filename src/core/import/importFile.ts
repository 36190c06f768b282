import type { InjectionSite, MedicationForm, SymptomType, Units } from '../entities';

export const MAX_IMPORT_BYTE_COUNT = 20 * 1024 * 1024;
/** Keeps the log far below the number of records that a backup can hold. */
export const MAX_IMPORT_ENTRY_COUNT = 100_000;

export type SkipReason =
  | 'invalid_date'
  | 'future_date'
  | 'invalid_value'
  | 'out_of_range'
  | 'extra_cells'
  | 'not_taken'
  | 'deleted';

/** An entry as the file spells it. Nothing in it is validated yet. */
interface SourceFields {
  /** As a spreadsheet numbers it. Null for a JSON file. */
  rowNumber: number | null;
  /** The date, followed by the time if the file has one. */
  dateText: string;
  valueText: string;
  /** Set when the file itself rules the entry out. */
  skipReason?: SkipReason;
}

export interface SourceWeight extends SourceFields {
  kind: 'weight';
  /** From the header, a unit column or the preamble. A unit in `valueText` overrides it. */
  units: Units | null;
}

export interface SourceDose extends SourceFields {
  kind: 'dose';
  medicationName: string;
  form: MedicationForm;
  doseMg: number | null;
  site: InjectionSite | null;
  notes: string;
}

export interface SourceSymptom extends SourceFields {
  kind: 'symptom';
  type: SymptomType;
  /** On the app's scale of 1 to 5. */
  severity: number | null;
  notes: string;
}

export type SourceEntry = SourceWeight | SourceDose | SourceSymptom;

export type ImportRefusal =
  | { status: 'too_large' }
  | { status: 'columns_not_found' }
  | { status: 'invalid_json' }
  | { status: 'invalid_quotes'; rowNumber: number };

export type ParseImportResult = { status: 'parsed'; entries: SourceEntry[] } | ImportRefusal;
