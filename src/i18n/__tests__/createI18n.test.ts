import { createTestFormatters } from '@dev/testing/createTestFormatters';

import arabic from '../locales/ar.json';

const RIGHT_TO_LEFT_MARK = '\u200f';

function describeLastUse(localeTag: string, count: number): string {
  return createTestFormatters({ localeTag }).t('doses.rotation.usedDaysAgo', { count });
}

test.each([
  [1, 'usedDaysAgo_one'],
  [2, 'usedDaysAgo_two'],
  [3, 'usedDaysAgo_few'],
  [11, 'usedDaysAgo_many'],
  [100, 'usedDaysAgo_other'],
] as const)('in Arabic, a count of %i selects %s', (count, key) => {
  const expected = arabic.doses.rotation[key].replace('{{count, number}}', String(count));
  expect(describeLastUse('ar-MA', count)).toBe(expected);
});

test('a count is formatted for the locale', () => {
  expect(describeLastUse('de-DE', 1200)).toContain('1.200');
});

test.each([
  ['ar', `${RIGHT_TO_LEFT_MARK}Zepbound · 5`],
  ['en', 'Zepbound · 5'],
])('in %s, a line that starts with a Latin name keeps its direction', (localeTag, expected) => {
  const { t } = createTestFormatters({ localeTag });
  expect(t('doses.pair', { first: 'Zepbound', second: '5' })).toBe(expected);
});

test('in Arabic, a sign stays attached to the digits of a quantity', () => {
  const { t, formatters } = createTestFormatters({ localeTag: 'ar-MA' });
  expect(t('units.negative', { value: formatters.formatGrams(30) })).toContain('−30');
});
