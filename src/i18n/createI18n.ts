import 'intl-pluralrules';

import { createInstance, type i18n as I18n, type PostProcessorModule } from 'i18next';

import type { ResolvedLocale } from './resolveLocale';

const RIGHT_TO_LEFT_MARK = '\u200f';
const RIGHT_TO_LEFT_START = /^[\u0590-\u06ff\u200f]/;
/** The mark of an interpolated quantity would move its sign to the other side of the digits. */
const MARK_AFTER_SIGN = /([−+])\u200f/g;

/** A line takes its direction from its first letter, which can be that of a Latin brand name. */
const markRightToLeft: PostProcessorModule = {
  type: 'postProcessor',
  name: 'markRightToLeft',
  process(text) {
    const prefix = RIGHT_TO_LEFT_START.test(text) ? '' : RIGHT_TO_LEFT_MARK;
    return prefix + text.replace(MARK_AFTER_SIGN, '$1');
  },
};

/** Returns an initialized instance that holds only the catalog of `language`. */
export function createI18n({ language, localeTag }: ResolvedLocale): I18n {
  const instance = createInstance().use(markRightToLeft);
  void instance.init({
    lng: language.code,
    fallbackLng: false,
    resources: { [language.code]: { translation: language.loadCatalog() } },
    initAsync: false,
    postProcess: instance.dir(language.code) === 'rtl' && markRightToLeft.name,
    // React Native renders text literally. `RichText` and the reports escape their own values.
    interpolation: { escapeValue: false },
  });
  const numberFormat = new Intl.NumberFormat(localeTag);
  instance.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  return instance;
}
