export interface PhoneLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: readonly string[];
  regionCode: string | null;
  /** Null when the phone does not report it. */
  uses24HourClock: boolean | null;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekdayIndex: number;
}

export interface Locale {
  getPhoneLocale(): PhoneLocale;
}
