import fc from 'fast-check';

import { buildSearchIndex, searchByName, searchFoods } from '../foodSearch';

function searchNames(names: string[], query: string): string[] {
  const index = buildSearchIndex(names.map((name) => ({ name })));
  return searchByName(index, query).map((item) => item.name);
}

test.each([
  ['Crème brûlée', 'CREME bru'],
  ['Weißbrot', 'weiss'],
  ['Masło', 'maslo'],
  ['Izgara tavuk', 'ızgara'],
  ['Đậu phụ', 'dau phu'],
  ['Γιαούρτι', 'γιαουρτι'],
  ['ギリシャヨーグルト', 'ヨーグルト'],
  ['Chicken breast, grilled', 'grilled chicken'],
])('finds "%s" for the query "%s"', (name, query) => {
  expect(searchNames([name, 'Apple'], query)).toEqual([name]);
});

test('lists a match at a word start before a match inside a word', () => {
  expect(searchNames(['Veggie burger', 'Boiled egg'], 'egg')).toEqual([
    'Boiled egg',
    'Veggie burger',
  ]);
});

test('treats pattern characters as text', () => {
  expect(searchNames(['Milk, 2% fat', 'Apple'], '%')).toEqual(['Milk, 2% fat']);
});

test('every name finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(searchNames([name], name)).toEqual([name]);
    }),
  );
});

describe('a bundled food that the user has logged', () => {
  const bundledFood = { name: 'Apple', catalogId: 'usda:1' };
  const bundledIndex = buildSearchIndex([bundledFood]);

  test('is listed once, as an own food', () => {
    const ownIndex = buildSearchIndex([bundledFood]);
    expect(searchFoods(ownIndex, bundledIndex, 'app').bundledFoods).toEqual([]);
  });

  test('is still found when the own copy has a name in another language', () => {
    const ownIndex = buildSearchIndex([{ ...bundledFood, name: 'Manzana' }]);
    expect(searchFoods(ownIndex, bundledIndex, 'app').bundledFoods).toEqual([bundledFood]);
  });
});
