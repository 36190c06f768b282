import * as z from 'zod';

import { parseNumber } from '../parseNumber';
import {
  MAX_IMPORT_ENTRY_COUNT,
  type ParseImportResult,
  type SourceDose,
  type SourceEntry,
  type SourceSymptom,
  type SourceWeight,
} from './importFile';
import { toInjectionSite, toSeverity, toSymptomType } from './shotsyValues';
import { splitWords } from './splitWords';
import { findUnits } from './weightText';

/** A missing or mistyped value becomes empty text, so that only its own entry is skipped. */
const textSchema = z.union([z.string(), z.number().transform(String)]).catch('');

const shotSchema = z.object({
  medicationName: textSchema,
  dosageStrength: textSchema,
  timestamp: textSchema,
  taken: z.unknown().optional(),
  deliveryMethod: textSchema,
  injectionSite: textSchema,
  notes: textSchema,
});
const weightSchema = z.object({ value: textSchema, unit: textSchema, date: textSchema });
const sideEffectSchema = z.object({ name: textSchema, severity: textSchema, date: textSchema });
const daySchema = z.object({
  shots: z.array(shotSchema).nullish(),
  Weight: weightSchema.nullish(),
  sideEffectRecords: z.array(sideEffectSchema).nullish(),
});
/** Each day is an object with one key: a time on that day, in Unix seconds. */
const exportSchema = z.object({ days: z.array(z.record(z.string(), daySchema)) });

function toDose(shot: z.infer<typeof shotSchema>): SourceDose {
  const isTaken = ['true', 'undefined'].includes(String(shot.taken));
  return {
    kind: 'dose',
    rowNumber: null,
    dateText: shot.timestamp,
    valueText: `${shot.medicationName} ${shot.dosageStrength} mg`,
    medicationName: shot.medicationName.trim(),
    form: /pill|oral|tablet/i.test(shot.deliveryMethod) ? 'pill' : 'injection',
    doseMg: parseNumber(shot.dosageStrength),
    site: toInjectionSite(shot.injectionSite),
    notes: shot.notes,
    skipReason: isTaken ? undefined : 'not_taken',
  };
}

function toWeight({ value, unit, date }: z.infer<typeof weightSchema>): SourceWeight {
  const units = findUnits(splitWords(unit));
  return { kind: 'weight', rowNumber: null, dateText: date, valueText: value, units };
}

function toSymptom({ name, severity, date }: z.infer<typeof sideEffectSchema>): SourceSymptom {
  const type = toSymptomType(name);
  const shotsySeverity = parseNumber(severity);
  return {
    kind: 'symptom',
    rowNumber: null,
    dateText: date,
    valueText: `${name} ${severity}`,
    type,
    severity: shotsySeverity === null ? null : toSeverity(shotsySeverity),
    notes: type === 'other' ? name : '',
  };
}

function readDay(dayKey: string, day: z.infer<typeof daySchema>): SourceEntry[] {
  const entries = [
    ...(day.Weight ? [toWeight(day.Weight)] : []),
    ...(day.shots ?? []).map(toDose),
    ...(day.sideEffectRecords ?? []).map(toSymptom),
  ];
  return entries.map((entry) => ({ ...entry, dateText: entry.dateText || dayKey }));
}

/** Reads the shots, weigh-ins and side effects of a `.shotsyjson` file. */
export function parseShotsyJson(text: string): ParseImportResult {
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch (error) {
    if (error instanceof SyntaxError) return { status: 'invalid_json' };
    throw error;
  }
  const { data: shotsyExport } = exportSchema.safeParse(document);
  if (!shotsyExport) return { status: 'invalid_json' };
  const entries = shotsyExport.days.flatMap((days) =>
    Object.entries(days).flatMap(([dayKey, day]) => readDay(dayKey, day)),
  );
  if (entries.length > MAX_IMPORT_ENTRY_COUNT) return { status: 'too_large' };
  return { status: 'parsed', entries };
}
