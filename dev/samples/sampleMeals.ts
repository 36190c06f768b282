import type { Food, MealEntry, MealSlot } from '@/core/entities';

import type { Random } from './random';
import type { SampleDay } from './sampleDays';

const FOODS = {
  yogurt: { name: 'Greek yogurt', kcal: 100, proteinG: 17, servingLabel: '170 g' },
  oats: { name: 'Oats with berries', kcal: 280, proteinG: 6, servingLabel: null },
  eggs: { name: 'Scrambled eggs on toast', kcal: 340, proteinG: 18, servingLabel: null },
  latte: { name: 'Latte', kcal: 120, proteinG: 7, servingLabel: '240 mL' },
  soup: { name: 'Chicken and rice soup', kcal: 320, proteinG: 15.5, servingLabel: '300 mL' },
  wrap: { name: 'Turkey wrap', kcal: 460, proteinG: 26, servingLabel: null },
  tuna: { name: 'Tuna and bean salad', kcal: 430, proteinG: 28, servingLabel: null },
  lentils: { name: 'Lentil stew', kcal: 450, proteinG: 19, servingLabel: null },
  salmon: { name: 'Salmon bowl', kcal: 520, proteinG: 33, servingLabel: null },
  stirFry: { name: 'Chicken stir-fry', kcal: 540, proteinG: 32, servingLabel: null },
  chili: { name: 'Beef chili', kcal: 510, proteinG: 27, servingLabel: null },
  pizza: { name: 'Margherita pizza', kcal: 280, proteinG: 10, servingLabel: '1 slice' },
  shake: { name: 'Protein shake', kcal: 160, proteinG: 30, servingLabel: '330 mL' },
  apple: { name: 'Apple with peanut butter', kcal: 190, proteinG: 4, servingLabel: null },
  almonds: { name: 'Almonds', kcal: 165, proteinG: 6, servingLabel: '28 g' },
};

type FoodKey = keyof typeof FOODS;
type Menu = Partial<Record<FoodKey, number>>;

// Each menu maps a food to its servings.
// prettier-ignore
const SLOTS: { slot: MealSlot; hour: number; menus: Menu[]; todayMenu: Menu }[] = [
  { slot: 'breakfast', hour: 7, menus: [{ yogurt: 1, oats: 1 }, { yogurt: 1, oats: 1 }, { eggs: 1, latte: 1 }], todayMenu: { yogurt: 1, oats: 1 } },
  { slot: 'lunch', hour: 12, menus: [{ soup: 1.5 }, { wrap: 1 }, { tuna: 1 }, { lentils: 1 }], todayMenu: { soup: 2 } },
  { slot: 'snack', hour: 16, menus: [{ apple: 1 }, { almonds: 1 }, { apple: 1 }, { shake: 1 }, {}], todayMenu: {} },
  { slot: 'dinner', hour: 18, menus: [{ salmon: 1 }, { salmon: 1 }, { stirFry: 1 }, { chili: 1 }, { pizza: 2 }], todayMenu: {} },
];

export function generateMeals(days: readonly SampleDay[], random: Random): MealEntry[] {
  return days.flatMap((day) =>
    SLOTS.flatMap(({ slot, hour, menus, todayMenu }) => {
      const menu = day.isToday ? todayMenu : random.pickItem(menus);
      const minute = random.getInteger(25, 55);
      return Object.entries(menu).map(([key, servings], position) => {
        const { name, kcal, proteinG } = FOODS[key as FoodKey];
        return {
          id: `meal-${day.index}-${slot}-${position}`,
          date: day.getInstant(hour, minute + position),
          localDate: day.localDate,
          slot,
          foodId: `food-${key}`,
          name,
          servings,
          kcal: kcal * servings,
          proteinG: proteinG * servings,
        };
      });
    }),
  );
}

/** Returns the foods that `meals`, ordered oldest first, use. */
export function listUsedFoods(meals: readonly MealEntry[]): Food[] {
  return Object.entries(FOODS).flatMap(([key, { name, kcal, proteinG, servingLabel }]) => {
    const id = `food-${key}`;
    const uses = meals.filter((meal) => meal.foodId === id);
    const lastUse = uses.at(-1);
    if (!lastUse) return [];
    return {
      id,
      name,
      barcode: null,
      kcalPerServing: kcal,
      proteinGPerServing: proteinG,
      servingLabel,
      catalogId: null,
      useCount: uses.length,
      lastUsedAt: lastUse.date,
    };
  });
}
