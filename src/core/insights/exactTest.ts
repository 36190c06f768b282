import { calculateSum } from '../numbers';

/** A 2 x 2 table of days: exposed or not, and with the symptom or not. */
export interface ContingencyTable {
  exposedDayCount: number;
  exposedSymptomDayCount: number;
  otherDayCount: number;
  otherSymptomDayCount: number;
}

function countCombinations(itemCount: number, chosenCount: number): number {
  if (chosenCount < 0 || chosenCount > itemCount) return 0;
  let combinationCount = 1;
  for (let step = 1; step <= chosenCount; step++) {
    combinationCount *= (itemCount - chosenCount + step) / step;
  }
  return combinationCount;
}

/** Returns the hypergeometric probability of each `exposedSymptomDayCount`, given the margins. */
function calculateNullDistribution(table: ContingencyTable): number[] {
  const { exposedDayCount, otherDayCount } = table;
  const symptomDayCount = table.exposedSymptomDayCount + table.otherSymptomDayCount;
  const arrangementCount = countCombinations(exposedDayCount + otherDayCount, symptomDayCount);
  return Array.from(
    { length: Math.min(exposedDayCount, symptomDayCount) + 1 },
    (_, count) =>
      (countCombinations(exposedDayCount, count) *
        countCombinations(otherDayCount, symptomDayCount - count)) /
      arrangementCount,
  );
}

/** Returns the distribution of the sum of two independent counts. */
function convolveDistributions(first: number[], second: number[]): number[] {
  const probabilities = new Array<number>(first.length + second.length - 1).fill(0);
  first.forEach((firstProbability, firstCount) => {
    second.forEach((secondProbability, secondCount) => {
      probabilities[firstCount + secondCount] += firstProbability * secondProbability;
    });
  });
  return probabilities;
}

/**
 * Returns the one-sided p-value for more symptom days among the exposed days. With one stratum this
 * is Fisher's exact test; with several, the exact Cochran-Mantel-Haenszel test.
 */
export function calculateExactPValue(strata: readonly ContingencyTable[]): number {
  const distribution = strata.map(calculateNullDistribution).reduce(convolveDistributions, [1]);
  const observedCount = calculateSum(strata.map((table) => table.exposedSymptomDayCount));
  return Math.min(1, calculateSum(distribution.slice(observedCount)));
}
