import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { Locale } from './locale';

export function createDeviceLocale(): Locale {
  return {
    getPhoneLocale() {
      const locales = getLocales();
      const [calendar] = getCalendars();
      return {
        languageTags: locales.map((locale) => locale.languageTag),
        regionCode: locales[0].regionCode,
        uses24HourClock: calendar.uses24hourClock,
        firstWeekdayIndex: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      };
    },
  };
}
