// Figures: U.S. Department of Agriculture, Agricultural Research Service, FoodData Central,
// FNDDS 2021-2023. Public domain. `foodCode` is the FNDDS `food_code`.

export type Portion =
  | 'can'
  | 'container'
  | 'cup'
  | 'fillet'
  | 'glass'
  | 'halfCup'
  | 'handful'
  | 'medium'
  | 'piece'
  | 'portion'
  | 'quarterCup'
  | 'scoop'
  | 'slice'
  | 'tablespoon'
  | 'twoEggs';

type EverydayFoodRow = readonly [
  foodCode: number,
  kcalPer100G: number,
  proteinGPer100G: number,
  portion: Portion,
  portionG: number,
];

/** Each key is also the key of the food's name in the translation catalog. */
export const EVERYDAY_FOOD_TABLE = {
  // Dairy and eggs
  greekYogurtNonfat: [11411420, 59, 10.3, 'container', 170],
  greekYogurtWholeMilk: [11411400, 94, 8.78, 'container', 170],
  greekYogurtWithFruit: [11434010, 91, 9.11, 'container', 150],
  yogurtLowFat: [11411200, 63, 5.25, 'container', 170],
  cottageCheese: [14204010, 82, 11, 'halfCup', 113],
  wholeMilk: [11111000, 61, 3.27, 'cup', 244],
  milkReducedFat: [11112110, 50, 3.36, 'cup', 244],
  skimMilk: [11113000, 34, 3.43, 'cup', 244],
  soyMilk: [11320100, 38, 3.55, 'cup', 244],
  almondMilk: [11350020, 15, 0.55, 'cup', 244],
  oatMilk: [11360200, 45, 0.66, 'cup', 244],
  kefir: [11115400, 52, 3.59, 'cup', 244],
  cheddarCheese: [14104100, 409, 23.3, 'slice', 21],
  mozzarellaCheese: [14107030, 296, 23.7, 'piece', 28],
  fetaCheese: [14104400, 273, 19.71, 'quarterCup', 38],
  parmesanCheese: [14108020, 412, 29.87, 'tablespoon', 5],
  creamCheese: [14301010, 343, 5.79, 'tablespoon', 15],
  boiledEgg: [31103010, 143, 12.4, 'piece', 50],
  friedEgg: [31105030, 192, 11.56, 'piece', 55],
  scrambledEggs: [32129990, 185, 11.58, 'twoEggs', 110],
  // Meat and fish
  chickenBreastGrilled: [24123301, 176, 29.62, 'medium', 120],
  chickenThighBaked: [24152241, 193, 24.09, 'medium', 70],
  rotisserieChicken: [24102070, 164, 26.79, 'cup', 135],
  roastTurkey: [24201120, 139, 28.81, 'slice', 60],
  groundTurkeyCooked: [24207000, 211, 26.87, 'halfCup', 65],
  deliTurkey: [25230780, 106, 14.81, 'slice', 28],
  ham: [25230210, 101, 16.7, 'slice', 28],
  groundBeefCooked: [21500100, 261, 25.55, 'halfCup', 63],
  sirloinSteak: [21102170, 216, 28.05, 'piece', 160],
  porkTenderloin: [22210300, 134, 24.65, 'portion', 90],
  bacon: [22601000, 468, 33.92, 'slice', 8],
  porkSausage: [25221405, 325, 18.53, 'piece', 75],
  beefJerky: [21602100, 410, 33.2, 'quarterCup', 23],
  lambChop: [23101000, 264, 27.36, 'piece', 90],
  salmonBaked: [26137120, 274, 25.4, 'fillet', 140],
  smokedSalmon: [26137190, 117, 18.28, 'halfCup', 68],
  tunaCanned: [26155110, 85, 19, 'can', 115],
  codBaked: [26109120, 126, 18.98, 'fillet', 140],
  tilapiaBaked: [26158010, 160, 24.95, 'fillet', 90],
  sardinesCanned: [26139180, 208, 24.62, 'can', 75],
  shrimpCooked: [26319130, 90, 17.19, 'cup', 135],
  // Legumes, nuts and protein products
  tofu: [41420010, 61, 7.17, 'halfCup', 124],
  edamame: [41420020, 140, 11.54, 'halfCup', 80],
  lentilsCooked: [41305000, 115, 8.97, 'halfCup', 90],
  chickpeas: [41302080, 146, 8.19, 'halfCup', 90],
  blackBeans: [41102080, 134, 8.87, 'halfCup', 90],
  bakedBeans: [41201010, 105, 4.52, 'halfCup', 130],
  hummus: [41205070, 243, 7.35, 'tablespoon', 15],
  veggieBurgerPatty: [41811890, 177, 15.7, 'piece', 100],
  almonds: [42101130, 607, 20.33, 'handful', 28],
  walnuts: [42116000, 730, 14.56, 'handful', 28],
  peanuts: [42111110, 599, 28.03, 'handful', 28],
  cashews: [42104110, 584, 14.85, 'handful', 28],
  peanutButter: [42202000, 598, 22.21, 'tablespoon', 16],
  chiaSeeds: [43108010, 486, 16.54, 'tablespoon', 11],
  pumpkinSeeds: [43101150, 574, 29.84, 'handful', 28],
  wheyProteinPowder: [95230000, 352, 78.13, 'scoop', 26],
  proteinShake: [95120010, 61, 6.59, 'cup', 256],
  proteinBar: [53729000, 386, 22.36, 'piece', 34],
  // Grains and potatoes
  oatmealCooked: [56203056, 64, 2.21, 'cup', 240],
  granola: [57227000, 420, 9.82, 'halfCup', 55],
  cornFlakes: [57134000, 365, 6.4, 'cup', 30],
  wholeWheatBread: [51300110, 254, 12.3, 'slice', 36],
  whiteBread: [51101000, 267, 9.43, 'slice', 28],
  bagel: [51180010, 264, 10.56, 'medium', 105],
  flourTortilla: [52215200, 306, 8.2, 'medium', 45],
  whiteRiceCooked: [56205008, 129, 2.67, 'cup', 158],
  brownRiceCooked: [56205018, 123, 2.43, 'cup', 195],
  pastaCooked: [56130000, 157, 5.76, 'cup', 140],
  quinoaCooked: [56204005, 120, 4.38, 'cup', 170],
  saltineCrackers: [54325000, 418, 9.46, 'portion', 15],
  popcorn: [54403010, 385, 12.89, 'cup', 8],
  pancake: [55101000, 282, 7.41, 'medium', 50],
  bakedPotato: [71100100, 93, 1.95, 'medium', 285],
  mashedPotatoes: [71501000, 114, 2.15, 'halfCup', 125],
  sweetPotatoBaked: [73403010, 82, 1.64, 'medium', 150],
  frenchFries: [71400990, 225, 2.5, 'cup', 60],
  // Fruit and vegetables
  apple: [63101000, 61, 0.17, 'medium', 200],
  banana: [63107010, 97, 0.74, 'medium', 126],
  orange: [61119010, 50, 0.92, 'medium', 154],
  pear: [63137010, 59, 0.37, 'medium', 180],
  peach: [63135010, 46, 0.91, 'medium', 150],
  strawberries: [63223020, 36, 0.64, 'cup', 150],
  blueberries: [63203010, 64, 0.7, 'halfCup', 75],
  raspberries: [63219000, 57, 1.01, 'halfCup', 75],
  grapes: [63123000, 83, 0.9, 'cup', 150],
  watermelon: [63149010, 30, 0.61, 'cup', 155],
  mango: [63129010, 60, 0.82, 'cup', 165],
  kiwi: [63126500, 64, 1.06, 'medium', 75],
  prunes: [62122100, 240, 2.18, 'quarterCup', 40],
  applesauce: [63101120, 52, 0.27, 'container', 113],
  avocado: [63105010, 160, 2, 'medium', 150],
  broccoliCooked: [72201211, 41, 2.67, 'cup', 155],
  spinachRaw: [72125100, 27, 2.85, 'cup', 25],
  carrot: [73101010, 44, 0.87, 'medium', 60],
  tomato: [74101000, 20, 0.82, 'medium', 125],
  cucumber: [75111000, 16, 0.62, 'cup', 120],
  bellPepper: [75122200, 31, 0.9, 'medium', 120],
  greenBeansCooked: [75205021, 42, 2.05, 'cup', 140],
  peasCooked: [75224022, 78, 5.14, 'halfCup', 80],
  saladGreens: [75114000, 21, 1.31, 'cup', 35],
  // Dishes
  chickenNoodleSoup: [58403040, 53, 3.84, 'cup', 245],
  broth: [28340120, 6, 0.89, 'cup', 240],
  lentilSoup: [41603010, 60, 3.82, 'cup', 255],
  vegetableSoup: [75649110, 27, 0.84, 'cup', 245],
  chili: [27111400, 118, 9.8, 'cup', 255],
  cheesePizza: [58106210, 266, 11.39, 'slice', 119],
  hamburger: [27510521, 288, 17.51, 'piece', 145],
  turkeySandwich: [27540030, 187, 13.05, 'piece', 115],
  sushiRoll: [58151180, 94, 2.92, 'piece', 30],
  chickenCurry: [27146150, 107, 6.48, 'cup', 240],
  // Drinks, fats and sweets
  blackCoffee: [92101000, 1, 0.12, 'cup', 240],
  latte: [92101900, 43, 2.81, 'cup', 240],
  tea: [92302000, 1, 0, 'cup', 240],
  orangeJuice: [61210000, 47, 0.77, 'cup', 248],
  fruitSmoothie: [11553100, 66, 2.32, 'cup', 216],
  cola: [92410310, 42, 0, 'can', 372],
  beer: [93101000, 43, 0.46, 'can', 360],
  redWine: [93401010, 85, 0.07, 'glass', 180],
  oliveOil: [82104000, 900, 0, 'tablespoon', 14],
  butter: [81100500, 743, 0.85, 'tablespoon', 14],
  honey: [91302010, 304, 0.3, 'tablespoon', 20],
  darkChocolate: [91705300, 550, 5.09, 'piece', 8],
  iceCream: [13110100, 207, 3.5, 'halfCup', 68],
} as const satisfies Record<string, EverydayFoodRow>;
