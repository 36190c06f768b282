/** Latin, Greek and Cyrillic accents, and the vowel marks of Hebrew and Arabic. */
const COMBINING_MARK_PATTERN = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0655]/g;
const SEPARATOR_PATTERN = /[\s,.;:()/'’"\-、，]+/g;
/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

export type SearchIndex<Item> = readonly { item: Item; searchText: string }[];

/** Removes case, accents and punctuation, and separates words with one space. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

/** Normalizes each name once, so that a keystroke costs only substring comparisons. */
export function buildSearchIndex<Item extends { name: string }>(
  items: readonly Item[],
): SearchIndex<Item> {
  // The leading space makes the first word match like any other word start.
  return items.map((item) => ({ item, searchText: ` ${normalizeSearchText(item.name)}` }));
}

/**
 * Returns the items whose name contains every word of `query`. Matches at word starts come first,
 * then the index's order applies. An empty `query` matches every item.
 */
export function searchByName<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const words = normalizeSearchText(query).split(' ');
  const wordStarts = words.map((word) => ` ${word}`);
  const wordStartMatches: Item[] = [];
  const substringMatches: Item[] = [];
  for (const { item, searchText } of index) {
    if (!words.every((word) => searchText.includes(word))) continue;
    const isAtWordStarts = wordStarts.every((wordStart) => searchText.includes(wordStart));
    (isAtWordStarts ? wordStartMatches : substringMatches).push(item);
  }
  return [...wordStartMatches, ...substringMatches];
}

export interface FoodSearchResults<OwnFood, BundledFood> {
  ownFoods: OwnFood[];
  bundledFoods: BundledFood[];
}

/** Omits a bundled food when the user's own copy of it is among the results. */
export function searchFoods<
  OwnFood extends { catalogId: string | null },
  BundledFood extends { catalogId: string | null },
>(
  ownIndex: SearchIndex<OwnFood>,
  bundledIndex: SearchIndex<BundledFood>,
  query: string,
): FoodSearchResults<OwnFood, BundledFood> {
  const ownFoods = searchByName(ownIndex, query);
  const ownCatalogIds = new Set(ownFoods.map((food) => food.catalogId));
  const bundledFoods = searchByName(bundledIndex, query).filter(
    (food) => !ownCatalogIds.has(food.catalogId),
  );
  return { ownFoods, bundledFoods };
}
