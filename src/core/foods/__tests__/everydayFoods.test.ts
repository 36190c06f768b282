import { listEverydayFoods } from '../everydayFoods';

const KCAL_PER_PROTEIN_G = 4;
const foods = listEverydayFoods();

test('scales the figures per 100 g to the portion', () => {
  expect(foods.find((food) => food.key === 'greekYogurtNonfat')).toMatchObject({
    catalogId: 'usda:11411420',
    kcalPerServing: 100,
    proteinGPerServing: 17.5,
  });
});

test('catalog ids are unique', () => {
  expect(new Set(foods.map((food) => food.catalogId)).size).toBe(foods.length);
});

test('no food has more energy in its protein than in total', () => {
  const implausibleFoods = foods.filter(
    (food) => food.proteinGPerServing * KCAL_PER_PROTEIN_G > food.kcalPerServing,
  );
  expect(implausibleFoods).toEqual([]);
});
