import { DAYS_PER_WEEK } from '@/core/localDate';
import { createDeviceLocale } from '@/services/locale/createDeviceLocale';
import type { PhoneLocale } from '@/services/locale/locale';

/** `firstDay` is 1 for Monday to 7 for Sunday. Firefox has no `getWeekInfo`. */
type LocaleWithWeekInfo = { getWeekInfo?(): { firstDay: number } };

/** expo-localization reports no first weekday in a browser. */
export function readBrowserLocale(): PhoneLocale {
  const phoneLocale = createDeviceLocale().getPhoneLocale();
  const weekInfo = (new Intl.Locale(navigator.language) as LocaleWithWeekInfo).getWeekInfo?.();
  if (!weekInfo) return phoneLocale;
  return { ...phoneLocale, firstWeekdayIndex: weekInfo.firstDay % DAYS_PER_WEEK };
}
