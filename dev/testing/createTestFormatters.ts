import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/createI18n';
import { createFormatters, type FormatOptions, type Formatters } from '@/i18n/formatters';
import { resolveLocale } from '@/i18n/resolveLocale';

import { TEST_TODAY } from './builders';

/** Returns `t` and the formatters without React. The language is that of `localeTag`. */
export function createTestFormatters(overrides: Partial<FormatOptions> = {}): {
  t: TFunction;
  formatters: Formatters;
} {
  const options: FormatOptions = {
    localeTag: 'en-US',
    units: 'kg',
    today: TEST_TODAY,
    uses24HourClock: null,
    firstWeekdayIndex: 0,
    ...overrides,
  };
  const { t } = createI18n(resolveLocale(options.localeTag, [options.localeTag]));
  return { t, formatters: createFormatters(t, options) };
}
