import type { IngredientId } from './ingredients';

export interface RecipeDefinition {
  /** From start to table, including time in the refrigerator. */
  minutes: number;
  needsHeat: boolean;
  /** The ingredients of one serving, in the order of the list. */
  grams: Partial<Record<IngredientId, number>>;
}

/** Names and steps are in the translation catalog, under the same keys. */
export const RECIPE_DEFINITIONS = {
  berryYogurtBowl: {
    minutes: 5,
    needsHeat: false,
    grams: { yogurt: 200, strawberries: 50, blueberries: 40, almonds: 10 },
  },
  salmonRiceBowl: {
    minutes: 20,
    needsHeat: true,
    grams: { salmon: 110, rice: 70, edamame: 30, cucumber: 50, soySauce: 8 },
  },
  chickenRiceSoup: {
    minutes: 15,
    needsHeat: true,
    grams: { chicken: 80, rice: 60, carrot: 50, broth: 250 },
  },
  mangoLassi: { minutes: 5, needsHeat: false, grams: { yogurt: 180, milk: 100, mango: 80 } },
  spinachOmelet: {
    minutes: 10,
    needsHeat: true,
    grams: { egg: 100, eggWhite: 60, spinach: 40, feta: 20, oliveOil: 2 },
  },
  shrimpNoodles: {
    minutes: 12,
    needsHeat: true,
    grams: { shrimp: 130, riceNoodles: 80, broccoli: 50, soySauce: 10, oliveOil: 3 },
  },
  overnightOats: {
    minutes: 240,
    needsHeat: false,
    grams: { yogurt: 150, milk: 80, oats: 30, chiaSeeds: 8, raspberries: 50 },
  },
  chickenTacos: {
    minutes: 10,
    needsHeat: true,
    grams: { chicken: 80, cornTortillas: 50, salsa: 40, avocado: 25 },
  },
  smokedSalmonToast: {
    minutes: 5,
    needsHeat: false,
    grams: { smokedSalmon: 65, cottageCheese: 60, bread: 35, cucumber: 40 },
  },
  lentilSoup: {
    minutes: 20,
    needsHeat: true,
    grams: { lentils: 160, carrot: 50, spinach: 30, broth: 200, yogurt: 60 },
  },
  bananaPancakes: {
    minutes: 15,
    needsHeat: true,
    grams: { cottageCheese: 110, egg: 50, oats: 25, banana: 50 },
  },
  tunaBeanSalad: {
    minutes: 5,
    needsHeat: false,
    grams: { tuna: 100, whiteBeans: 60, tomato: 60, lettuce: 30, oliveOil: 4 },
  },
  steamedCod: {
    minutes: 25,
    needsHeat: true,
    grams: { cod: 120, potato: 100, greenBeans: 60, oliveOil: 3 },
  },
  bananaShake: { minutes: 3, needsHeat: false, grams: { milk: 200, wheyPowder: 25, banana: 60 } },
  turkeyChili: {
    minutes: 25,
    needsHeat: true,
    grams: { groundTurkey: 70, blackBeans: 60, tomato: 120, redPepper: 40, yogurt: 30 },
  },
  peachCottageBowl: {
    minutes: 3,
    needsHeat: false,
    grams: { cottageCheese: 200, peach: 100, almonds: 8 },
  },
  edamameQuinoaBowl: {
    minutes: 12,
    needsHeat: true,
    grams: { edamame: 100, quinoa: 70, egg: 50, carrot: 40, soySauce: 8 },
  },
  turkeyWrap: {
    minutes: 5,
    needsHeat: false,
    grams: { deliTurkey: 110, wheatTortilla: 40, hummus: 20, lettuce: 20, cucumber: 40 },
  },
  eggDropSoup: {
    minutes: 10,
    needsHeat: true,
    grams: { egg: 50, eggWhite: 120, broth: 250, peas: 30, soySauce: 5 },
  },
  steakMushrooms: {
    minutes: 20,
    needsHeat: true,
    grams: { sirloin: 85, mushrooms: 70, broccoli: 60, oliveOil: 3 },
  },
  chickpeaFetaSalad: {
    minutes: 8,
    needsHeat: false,
    grams: { chickpeas: 80, feta: 30, yogurt: 100, cucumber: 60, tomato: 60 },
  },
  softScramble: {
    minutes: 8,
    needsHeat: true,
    grams: { egg: 50, eggWhite: 60, cottageCheese: 60, bread: 30 },
  },
  porkSweetPotato: {
    minutes: 30,
    needsHeat: true,
    grams: { pork: 100, sweetPotato: 90, asparagus: 60, oliveOil: 3 },
  },
  cocoaYogurtPot: {
    minutes: 5,
    needsHeat: false,
    grams: { yogurt: 170, wheyPowder: 10, cocoa: 6, strawberries: 50 },
  },
} satisfies Record<string, RecipeDefinition>;

export type RecipeId = keyof typeof RECIPE_DEFINITIONS;
