import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGES } from '../languages';
import englishCatalog from '../locales/en.json';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const MIN_SENTENCE_WORD_COUNT = 4;
/** The config plugins read this section as a whole. */
const NATIVE_PREFIX = 'native.';

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

const englishTexts = new Map(flattenCatalog(englishCatalog));
const baseKeys = [
  ...new Set([...englishTexts.keys()].map((key) => key.replace(PLURAL_SUFFIX, ''))),
];
const getEnglishText = (key) => englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));

/** Arabic and Hebrew spell out zero, one and two, so those forms may omit the count. */
function listMarkup(text, key, code) {
  const isCountOptional = ['ar', 'he'].includes(code) && /_(zero|one|two)$/.test(key);
  const markup = text.match(/{{.*?}}|<\/?\w+>|\n/g) ?? [];
  return markup
    .filter((token) => !(isCountOptional && token.includes('count')))
    .sort()
    .join();
}

function isSentence(text) {
  const words = text.replace(/{{.*?}}/g, '').match(/[A-Za-z]{2,}/g) ?? [];
  return words.length >= MIN_SENTENCE_WORD_COUNT;
}

function readAppSource() {
  const sourceDirectory = join(__dirname, '../..');
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('__tests__'))
    .map((path) => readFileSync(join(sourceDirectory, path), 'utf8'))
    .join('\n');
}

test('the app has 30 languages', () => {
  expect(LANGUAGES).toHaveLength(30);
});

test('each English key is used', () => {
  const source = readAppSource();
  // A template such as `foods.names.${id}` uses each key that it can produce.
  const templatePatterns = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+')}$`),
  );
  const isUsed = (key) =>
    key.startsWith(NATIVE_PREFIX) ||
    source.includes(`'${key}'`) ||
    source.includes(`"${key}"`) ||
    templatePatterns.some((pattern) => pattern.test(key));
  expect(baseKeys.filter((key) => !isUsed(key))).toEqual([]);
});

describe.each(LANGUAGES.map(({ code, loadCatalog }) => [code, flattenCatalog(loadCatalog())]))(
  '%s',
  (code, entries) => {
    test('has exactly the English keys, with each plural form of the language', () => {
      const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
      const expectedKeys = baseKeys.flatMap((key) =>
        englishTexts.has(key) ? [key] : pluralCategories.map((category) => `${key}_${category}`),
      );
      expect(entries.map(([key]) => key).sort()).toEqual(expectedKeys.sort());
    });

    test('keeps each placeholder, tag and line break', () => {
      const changedEntries = entries.filter(
        ([key, text]) => listMarkup(text, key, code) !== listMarkup(getEnglishText(key), key, code),
      );
      expect(changedEntries).toEqual([]);
    });

    if (code !== 'en') {
      test('leaves no sentence in English', () => {
        expect(
          entries.filter(([key, text]) => text === getEnglishText(key) && isSentence(text)),
        ).toEqual([]);
      });
    }
  },
);
