import { SYSTEM_LANGUAGE } from '../languages';
import { resolveLocale } from '../resolveLocale';

function resolveCode(languageSetting: string, phoneTags: string[]): string {
  return resolveLocale(languageSetting, phoneTags).language.code;
}

test('the default is the first supported language of the phone', () => {
  expect(resolveCode(SYSTEM_LANGUAGE, ['is-IS', 'de-AT', 'en-US'])).toBe('de');
});

test('a phone without a supported language gets English', () => {
  expect(resolveCode(SYSTEM_LANGUAGE, ['is-IS'])).toBe('en');
});

test('a chosen language overrides that of the phone', () => {
  expect(resolveCode('fi', ['de-DE'])).toBe('fi');
});

test('an unknown stored language falls back to that of the phone', () => {
  expect(resolveCode('xx', ['de-DE'])).toBe('de');
});

test('formats use the region that the phone lists for the language', () => {
  expect(resolveLocale('de', ['en-US', 'de-CH']).localeTag).toBe('de-CH');
});

test('formats do not use the tag of another language', () => {
  expect(resolveLocale('de', ['en-US']).localeTag).toBe('de');
});
