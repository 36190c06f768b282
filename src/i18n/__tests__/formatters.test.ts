import { createTestFormatters } from '@dev/testing/createTestFormatters';

const NBSP = '\u00a0';

test('regression 2: 233 lb is shown as 233 lb', () => {
  const { formatters } = createTestFormatters({ units: 'lb' });
  expect(formatters.formatWeight(233 * 0.45359237)).toBe(`233.0${NBSP}lb`);
});

test('a dose is not rounded', () => {
  expect(createTestFormatters().formatters.formatDose(0.125)).toBe(`0.125${NBSP}mg`);
});

test.each([
  [-0.54, '−0.5'],
  [0.3, '+0.3'],
  [-0.04, '0.0'],
])('a weight change of %d kg is shown as %s', (changeKg, expected) => {
  expect(createTestFormatters().formatters.formatWeightChangeValue(changeKg)).toBe(expected);
});

test.each([
  ['kg', 250, `250${NBSP}mL`],
  ['kg', 1250, `1.25${NBSP}L`],
  ['lb', 237, `8${NBSP}fl oz`],
])('with units %s, %i mL is shown as %s', (units, ml, expected) => {
  expect(createTestFormatters({ units }).formatters.formatVolume(ml)).toBe(expected);
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-08', 'Friday, Jan 8'],
  ['2026-12-30', 'Dec 30, 2026'],
])('the day %s is shown as %s', (localDate, expected) => {
  expect(createTestFormatters().formatters.formatDay(localDate)).toBe(expected);
});

test('the time follows the phone’s 24-hour setting', () => {
  const { formatters } = createTestFormatters({ uses24HourClock: true });
  expect(formatters.formatTime('2027-01-10T14:30:00Z')).toBe('14:30');
});

test('the time follows a change of time zone', () => {
  const { formatters } = createTestFormatters({ uses24HourClock: true });
  formatters.formatTime('2027-01-10T14:30:00Z');
  setTimeZone('Asia/Singapore');
  expect(formatters.formatTime('2027-01-10T14:30:00Z')).toBe('22:30');
});

test('a date is the same in a time zone west of UTC', () => {
  setTimeZone('America/Los_Angeles');
  expect(createTestFormatters().formatters.formatDate('2027-01-10')).toBe('Jan 10, 2027');
});

test.each(['th-TH', 'th-TH-u-fw-mon', 'th-TH-u-ca-buddhist'])(
  'the year is Gregorian in the locale %s',
  (localeTag) => {
    const { formatters } = createTestFormatters({ localeTag });
    expect(formatters.formatDate('2027-01-10')).toContain('2027');
  },
);

test('a half is rounded up where Intl rounds it to the even digit', () => {
  const { formatters } = createTestFormatters();
  const halfEvenFormat = new Intl.NumberFormat('en-US', {
    maximumFractionDigits: 0,
    roundingMode: 'halfEven',
  });
  const constructorSpy = jest.spyOn(Intl, 'NumberFormat').mockReturnValue(halfEvenFormat);
  const text = formatters.formatNumber(22.5);
  constructorSpy.mockRestore();
  expect(text).toBe('23');
});
