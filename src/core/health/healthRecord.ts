import { weightEntrySchema, type WeightEntry } from '../entities';
import { MS_PER_HOUR, toLocalDate, type LocalDate } from '../localDate';

const MS_PER_SECOND = 1000;
/** A scale's clock can run ahead of the phone's. */
const MAX_CLOCK_SKEW_MS = MS_PER_HOUR;
/** Stores round differently when they convert units. */
const SAME_WEIGHT_TOLERANCE_KG = 0.05;

/** A weigh-in that another app or a scale wrote to the health store. */
export interface HealthRecord {
  externalId: string;
  measuredAt: Date;
  weightKg: number;
  /** The offset from UTC where it was measured, or null if the store does not have it. */
  utcOffsetSeconds: number | null;
}

/** A weigh-in of this app, as it is written to the health store. */
export type HealthWeight = Pick<WeightEntry, 'id' | 'date' | 'weightKg'>;

function getMeasurementDate({ measuredAt, utcOffsetSeconds }: HealthRecord): LocalDate {
  if (utcOffsetSeconds === null) return toLocalDate(measuredAt);
  const localTime = new Date(measuredAt.getTime() + utcOffsetSeconds * MS_PER_SECOND);
  return localTime.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns null for a record in the future, or with a weight that the log does not accept. */
export function toWeightEntry(record: HealthRecord, id: string, now: Date): WeightEntry | null {
  if (record.measuredAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS) return null;
  const result = weightEntrySchema.safeParse({
    id,
    date: record.measuredAt.toISOString(),
    localDate: getMeasurementDate(record),
    weightKg: record.weightKg,
    source: 'health',
    externalId: record.externalId,
  });
  return result.data ?? null;
}

export function isSameMeasurement(first: HealthWeight, second: HealthWeight): boolean {
  return (
    first.date === second.date &&
    Math.abs(first.weightKg - second.weightKg) < SAME_WEIGHT_TOLERANCE_KG
  );
}
