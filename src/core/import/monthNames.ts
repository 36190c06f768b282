import { HEADER_NAMES_BY_LANGUAGE } from './headerVocabulary';
import { splitWords } from './splitWords';

const ENGLISH_MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MIN_ABBREVIATION_LENGTH = 3;
/** Many languages inflect a month's name when a day precedes it. */
const MONTH_FORMATS: Intl.DateTimeFormatOptions[] = [
  { month: 'long', day: 'numeric' },
  { month: 'short', day: 'numeric' },
  { month: 'short' },
];

/** Null marks a name that two languages use for different months, such as `listopad`. */
let localizedMonthNumbers: Map<string, number | null> | undefined;

function collectLocalizedMonthNumbers(): Map<string, number | null> {
  const monthNumbers = new Map<string, number | null>();
  for (const language of Object.keys(HEADER_NAMES_BY_LANGUAGE)) {
    for (const options of MONTH_FORMATS) {
      const format = new Intl.DateTimeFormat(`${language}-u-ca-gregory-nu-latn`, options);
      ENGLISH_MONTH_NAMES.forEach((_, monthIndex) => {
        const text = format.format(new Date(2000, monthIndex, 15));
        // A word that accompanies every month, such as the Spanish `de`, also becomes null.
        for (const word of splitWords(text.replace(/\d/g, ' '))) {
          const isConflict = monthNumbers.has(word) && monthNumbers.get(word) !== monthIndex + 1;
          monthNumbers.set(word, isConflict ? null : monthIndex + 1);
        }
      });
    }
  }
  return monthNumbers;
}

function findEnglishMonthNumber(word: string): number | null {
  if (word.length < MIN_ABBREVIATION_LENGTH) return null;
  return ENGLISH_MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1 || null;
}

function findLocalizedMonthNumber(word: string): number | null {
  localizedMonthNumbers ??= collectLocalizedMonthNumbers();
  return localizedMonthNumbers.get(word) ?? null;
}

/**
 * Returns 1 to 12, or null when no word names a month. The last name wins, because a leading weekday
 * can look like one: `mar` is also Tuesday.
 */
export function findMonthNumber(words: string[]): number | null {
  for (const word of [...words].reverse()) {
    const monthNumber = findEnglishMonthNumber(word) ?? findLocalizedMonthNumber(word);
    if (monthNumber) return monthNumber;
  }
  return null;
}
