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
  { code: 'pt', name: 'Português', loadCatalog: () => require('./locales/pt.json') },
  { code: 'fr', name: 'Français', loadCatalog: () => require('./locales/fr.json') },
  { code: 'de', name: 'Deutsch', loadCatalog: () => require('./locales/de.json') },
  { code: 'it', name: 'Italiano', loadCatalog: () => require('./locales/it.json') },
  { code: 'nl', name: 'Nederlands', loadCatalog: () => require('./locales/nl.json') },
  { code: 'sv', name: 'Svenska', loadCatalog: () => require('./locales/sv.json') },
  { code: 'da', name: 'Dansk', loadCatalog: () => require('./locales/da.json') },
  { code: 'nb', name: 'Norsk bokmål', loadCatalog: () => require('./locales/nb.json') },
  { code: 'fi', name: 'Suomi', loadCatalog: () => require('./locales/fi.json') },
  { code: 'pl', name: 'Polski', loadCatalog: () => require('./locales/pl.json') },
  { code: 'cs', name: 'Čeština', loadCatalog: () => require('./locales/cs.json') },
  { code: 'sk', name: 'Slovenčina', loadCatalog: () => require('./locales/sk.json') },
  { code: 'hu', name: 'Magyar', loadCatalog: () => require('./locales/hu.json') },
  { code: 'ro', name: 'Română', loadCatalog: () => require('./locales/ro.json') },
  { code: 'el', name: 'Ελληνικά', loadCatalog: () => require('./locales/el.json') },
  { code: 'tr', name: 'Türkçe', loadCatalog: () => require('./locales/tr.json') },
  { code: 'ru', name: 'Русский', loadCatalog: () => require('./locales/ru.json') },
  { code: 'uk', name: 'Українська', loadCatalog: () => require('./locales/uk.json') },
  { code: 'ar', name: 'العربية', usesSystemFont: true, loadCatalog: () => require('./locales/ar.json') },
  { code: 'he', name: 'עברית', usesSystemFont: true, loadCatalog: () => require('./locales/he.json') },
  { code: 'hi', name: 'हिन्दी', usesSystemFont: true, loadCatalog: () => require('./locales/hi.json') },
  { code: 'id', name: 'Bahasa Indonesia', loadCatalog: () => require('./locales/id.json') },
  { code: 'ms', name: 'Bahasa Melayu', loadCatalog: () => require('./locales/ms.json') },
  { code: 'th', name: 'ไทย', usesSystemFont: true, loadCatalog: () => require('./locales/th.json') },
  { code: 'vi', name: 'Tiếng Việt', loadCatalog: () => require('./locales/vi.json') },
  { code: 'ja', name: '日本語', usesSystemFont: true, loadCatalog: () => require('./locales/ja.json') },
  { code: 'ko', name: '한국어', usesSystemFont: true, loadCatalog: () => require('./locales/ko.json') },
  { code: 'zh', name: '简体中文', usesSystemFont: true, loadCatalog: () => require('./locales/zh.json') },
];
