import type { DoseEntry, Medication } from '../entities';
import { MS_PER_DAY, MS_PER_HOUR } from '../localDate';
import { calculateSum } from '../numbers';
import { createDoseResponse, findPharmacokinetics } from './pharmacokinetics';

const MAX_HISTORY_DAYS = 28;
const MIN_HISTORY_DAYS = 7;
const PROJECTION_DAYS = 7;
const SAMPLE_INTERVAL_MS = 3 * MS_PER_HOUR;
/** The history plus eight of the longest half-lives, after which under 0.5% of a dose remains. */
export const LEVEL_LOOKBACK_DAYS = MAX_HISTORY_DAYS + 8 * 7;

export interface LevelPoint {
  timeMs: number;
  /** From 0 to 1, where 1 is the highest point of the curve. */
  level: number;
}

export interface LevelCurve {
  /** Ends at the current time. */
  history: LevelPoint[];
  /** Starts at the current time and assumes no further dose. */
  projection: LevelPoint[];
  doseTimesMs: number[];
}

interface ModelledDose {
  timeMs: number;
  getAmountMg(timeMs: number): number;
}

function modelDoses(medication: Medication, doses: readonly DoseEntry[]): ModelledDose[] {
  const figures = findPharmacokinetics(medication);
  if (!figures) return [];
  const getFraction = createDoseResponse(figures);
  return doses
    .filter((dose) => dose.medicationId === medication.id)
    .map(({ takenAt, doseMg }) => {
      const doseTimeMs = Date.parse(takenAt);
      return {
        timeMs: doseTimeMs,
        getAmountMg: (timeMs) => doseMg * getFraction((timeMs - doseTimeMs) / MS_PER_HOUR),
      };
    });
}

/**
 * Sums the doses of every medication that has the current one's ingredient. Returns null when the
 * current medication has no published figures, or when no such dose is in the last 28 days.
 */
export function estimateLevelCurve(
  medications: readonly Medication[],
  doses: readonly DoseEntry[],
  now: Date,
): LevelCurve | null {
  const currentMedication = medications.find(({ isCurrent }) => isCurrent);
  if (!currentMedication || !findPharmacokinetics(currentMedication)) return null;

  const nowMs = now.getTime();
  const modelledDoses = medications
    .filter(({ genericName }) => genericName === currentMedication.genericName)
    .flatMap((medication) => modelDoses(medication, doses))
    .filter(({ timeMs }) => timeMs <= nowMs);
  const allDoseTimesMs = modelledDoses.map(({ timeMs }) => timeMs);
  const earliestStartMs = nowMs - MAX_HISTORY_DAYS * MS_PER_DAY;
  const doseTimesMs = allDoseTimesMs.filter((timeMs) => timeMs >= earliestStartMs);
  if (doseTimesMs.length === 0) return null;

  const startMs = Math.max(
    earliestStartMs,
    Math.min(nowMs - MIN_HISTORY_DAYS * MS_PER_DAY, ...allDoseTimesMs),
  );
  const nowIndex = Math.ceil((nowMs - startMs) / SAMPLE_INTERVAL_MS);
  const sampleCount = nowIndex + (PROJECTION_DAYS * MS_PER_DAY) / SAMPLE_INTERVAL_MS + 1;
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const timeMs = nowMs + (index - nowIndex) * SAMPLE_INTERVAL_MS;
    return {
      timeMs,
      amountMg: calculateSum(modelledDoses.map((dose) => dose.getAmountMg(timeMs))),
    };
  });
  const peakMg = Math.max(...samples.map(({ amountMg }) => amountMg));
  const points = samples.map(({ timeMs, amountMg }) => ({ timeMs, level: amountMg / peakMg }));
  return {
    history: points.slice(0, nowIndex + 1),
    projection: points.slice(nowIndex),
    doseTimesMs,
  };
}
