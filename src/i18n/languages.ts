export interface Language {
  code: string;
  /** The language's name in itself. */
  name: string;
  /** True when Manrope lacks the language's script. */
  usesSystemFont?: boolean;
  /** Evaluates the catalog on first use, so that only the active one is in memory. */
  loadCatalog: () => object;
}

/** The value of the language setting that follows the phone. */
export const SYSTEM_LANGUAGE = 'system';

// prettier-ignore
export const LANGUAGES: readonly Language[] = [
  { code: 'en', name: 'English', loadCatalog: () => require('./locales/en.json') },
  { code: 'es', name: 'Español', loadCatalog: () => require('./locales/es.json') },
  { code: 'de', name: 'Deutsch', loadCatalog: () => require('./locales/de.json') },
  { code: 'nl', name: 'Nederlands', loadCatalog: () => require('./locales/nl.json') },
  { code: 'sv', name: 'Svenska', loadCatalog: () => require('./locales/sv.json') },
  { code: 'fi', name: 'Suomi', loadCatalog: () => require('./locales/fi.json') },
  { code: 'pl', name: 'Polski', loadCatalog: () => require('./locales/pl.json') },
  { code: 'ar', name: 'العربية', usesSystemFont: true, loadCatalog: () => require('./locales/ar.json') },
];
