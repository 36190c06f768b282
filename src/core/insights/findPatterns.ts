import type { SymptomType } from '../entities';
import { calculateSum, removeFloatError } from '../numbers';
import { EXPOSURES, type Exposure, type PatternKind } from './candidates';
import { calculateExactPValue, type ContingencyTable } from './exactTest';
import { countLoggedDays, type LogDay } from './logDays';

export const MIN_LOGGED_DAY_COUNT = 14;
/** Applies to the exposed days with the symptom, and to the days that they are compared with. */
const MIN_OBSERVATION_COUNT = 5;
const MIN_RATE_DIFFERENCE = 0.33;
const FAMILY_SIGNIFICANCE_LEVEL = 0.04;
const CANDIDATE_COUNT = calculateSum(EXPOSURES.map((exposure) => exposure.symptomTypes.length));
/** Bonferroni correction. */
const MAX_P_VALUE = FAMILY_SIGNIFICANCE_LEVEL / CANDIDATE_COUNT;
const MAX_WITHIN_CYCLE_P_VALUE = 0.02;

export interface Pattern {
  kind: PatternKind;
  symptomType: SymptomType;
  table: ContingencyTable;
  pValue: number;
}

interface Observation {
  day: LogDay;
  isExposed: boolean;
}

function listObservations(
  days: readonly LogDay[],
  exposure: Exposure,
  proteinTargetG: number,
): Observation[] {
  return days.flatMap((day, index) => {
    const isExposed = exposure.isExposed({ day, previousDay: days[index - 1], proteinTargetG });
    return day.isLogged && isExposed !== null ? [{ day, isExposed }] : [];
  });
}

function buildTable(observations: Observation[], symptomType: SymptomType): ContingencyTable {
  const exposed = observations.filter(({ isExposed }) => isExposed);
  const others = observations.filter(({ isExposed }) => !isExposed);
  const hasSymptom = ({ day }: Observation): boolean => day.symptomTypes.includes(symptomType);
  return {
    exposedDayCount: exposed.length,
    exposedSymptomDayCount: exposed.filter(hasSymptom).length,
    otherDayCount: others.length,
    otherSymptomDayCount: others.filter(hasSymptom).length,
  };
}

function hasLargeDifference(table: ContingencyTable): boolean {
  if (Math.min(table.exposedSymptomDayCount, table.otherDayCount) < MIN_OBSERVATION_COUNT) {
    return false;
  }
  const exposedRate = table.exposedSymptomDayCount / table.exposedDayCount;
  const otherRate = table.otherSymptomDayCount / table.otherDayCount;
  return removeFloatError(exposedRate - otherRate) >= MIN_RATE_DIFFERENCE;
}

/** Compares only days at the same position in the dose cycle. Days without one form one stratum. */
function holdsWithinCycleDays(observations: Observation[], symptomType: SymptomType): boolean {
  const dayIndexes = new Set(observations.map(({ day }) => day.cycle?.dayIndex));
  const strata = [...dayIndexes].map((dayIndex) =>
    buildTable(
      observations.filter(({ day }) => day.cycle?.dayIndex === dayIndex),
      symptomType,
    ),
  );
  return calculateExactPValue(strata) < MAX_WITHIN_CYCLE_P_VALUE;
}

function testCandidate(
  observations: Observation[],
  exposure: Exposure,
  symptomType: SymptomType,
): Pattern | null {
  const table = buildTable(observations, symptomType);
  if (!hasLargeDifference(table)) return null;
  const pValue = calculateExactPValue([table]);
  if (pValue >= MAX_P_VALUE) return null;
  if (exposure.isConfoundedByCycle && !holdsWithinCycleDays(observations, symptomType)) return null;
  return { kind: exposure.kind, symptomType, table, pValue };
}

/** Returns the patterns that `days` support, strongest first. */
export function findPatterns(days: readonly LogDay[], proteinTargetG: number): Pattern[] {
  if (countLoggedDays(days) < MIN_LOGGED_DAY_COUNT) return [];
  return EXPOSURES.flatMap((exposure) => {
    const observations = listObservations(days, exposure, proteinTargetG);
    return exposure.symptomTypes.flatMap(
      (symptomType) => testCandidate(observations, exposure, symptomType) ?? [],
    );
  }).sort((first, second) => first.pValue - second.pValue);
}
