import type { Locale, PhoneLocale } from '@/services/locale/locale';

const US_LOCALE: PhoneLocale = {
  languageTags: ['en-US'],
  regionCode: 'US',
  uses24HourClock: false,
  firstWeekdayIndex: 0,
};

export interface FakeLocale extends Locale {
  /** The app reads the change when it next becomes active. */
  updatePhoneLocale(changes: Partial<PhoneLocale>): void;
}

export function createFakeLocale(initialLocale: PhoneLocale = US_LOCALE): FakeLocale {
  let phoneLocale = initialLocale;
  return {
    getPhoneLocale: () => phoneLocale,
    updatePhoneLocale(changes) {
      phoneLocale = { ...phoneLocale, ...changes };
    },
  };
}
