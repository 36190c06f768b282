import { LANGUAGES, type Language } from './languages';

export interface ResolvedLocale {
  language: Language;
  /** The BCP 47 tag that formats numbers and dates. */
  localeTag: string;
}

/** Codes that Android and older tags use for a supported language. */
const LANGUAGE_ALIASES: Record<string, string> = { iw: 'he', in: 'id', no: 'nb', nn: 'nb' };

function findLanguage(tag: string): Language | undefined {
  const [code] = tag.split('-');
  return LANGUAGES.find((language) => language.code === (LANGUAGE_ALIASES[code] ?? code));
}

/**
 * Chooses `languageSetting`, or else the first supported one of `phoneTags`, or else English.
 * Formats use the phone's region when the phone lists that language.
 */
export function resolveLocale(
  languageSetting: string,
  phoneTags: readonly string[],
): ResolvedLocale {
  const language = [languageSetting, ...phoneTags].map(findLanguage).find(Boolean) ?? LANGUAGES[0];
  const localeTag = phoneTags.find((tag) => findLanguage(tag) === language) ?? language.code;
  return { language, localeTag };
}
