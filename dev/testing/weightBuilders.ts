import type { DailyWeight } from '@/core/dailyTotals';
import type { HealthRecord } from '@/core/health/healthRecord';
import { addDays } from '@/core/localDate';

import { createTestId, TEST_TODAY } from './builders';

/** One element of `weightsKg` for each day up to `endDate`. Null is a day without a weigh-in. */
export function buildDailyWeights(
  weightsKg: readonly (number | null)[],
  endDate = TEST_TODAY,
): DailyWeight[] {
  return weightsKg.flatMap((weightKg, index) => {
    const localDate = addDays(endDate, index + 1 - weightsKg.length);
    return weightKg === null ? [] : [{ localDate, weightKg, weighInCount: 1 }];
  });
}

export function buildHealthRecord(overrides: Partial<HealthRecord> = {}): HealthRecord {
  return {
    externalId: createTestId(),
    measuredAt: new Date(`${TEST_TODAY}T07:00:00.000Z`),
    weightKg: 88,
    utcOffsetSeconds: 0,
    ...overrides,
  };
}
