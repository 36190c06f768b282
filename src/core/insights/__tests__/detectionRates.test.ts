import {
  CONFOUNDED_CASES,
  measureDetectionRate,
  NOISE_CASES,
  PLANTED_CASES,
} from '@dev/testing/detectionCases';

const LOG_COUNT = 200;

test.each(NOISE_CASES)('reports in at most 2.5% of logs: $name', (detectionCase) => {
  expect(measureDetectionRate(detectionCase, LOG_COUNT)).toBeLessThanOrEqual(0.025);
});

test.each(CONFOUNDED_CASES)('reports in at most 3% of logs: $name', (detectionCase) => {
  expect(measureDetectionRate(detectionCase, LOG_COUNT)).toBeLessThanOrEqual(0.03);
});

test.each(PLANTED_CASES)('reports in at least 90% of logs: $name', (detectionCase) => {
  expect(measureDetectionRate(detectionCase, LOG_COUNT)).toBeGreaterThanOrEqual(0.9);
});
