import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { ResolvedLocale } from './resolveLocale';

/** Returns an initialized instance that holds only the catalog of `language`. */
export function createI18n({ language, localeTag }: ResolvedLocale): I18n {
  const instance = createInstance();
  void instance.init({
    lng: language.code,
    fallbackLng: false,
    resources: { [language.code]: { translation: language.loadCatalog() } },
    initAsync: false,
    // React Native renders text literally. `RichText` and the reports escape their own values.
    interpolation: { escapeValue: false },
  });
  const numberFormat = new Intl.NumberFormat(localeTag);
  instance.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  return instance;
}
