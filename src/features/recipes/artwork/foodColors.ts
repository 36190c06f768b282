/** Food keeps its colours in both themes, as Tully does. Each pair is a main colour and an accent. */
export type ColorPair = readonly [main: string, accent: string];

export const FOOD_COLORS = {
  almond: ['#C98B52', '#E7BC8B'],
  avocado: ['#CFE68A', '#6FAF4B'],
  banana: ['#FFF3C4', '#EFCF72'],
  blackBean: ['#43303A', '#7A6470'],
  blueberry: ['#4C5FC4', '#9DADF5'],
  bread: ['#F0CE96', '#BC8247'],
  broth: ['#FFDD8A', '#F6C761'],
  carrot: ['#FB8C3C', '#FFB877'],
  chicken: ['#FBE6C4', '#DDA35E'],
  chickpea: ['#E9BE72', '#F8E0AE'],
  chili: ['#D9532F', '#BE4023'],
  cocoa: ['#8C5A43', '#74472F'],
  cod: ['#FFFBF0', '#E8D6B4'],
  cucumber: ['#DDF3C3', '#3F9B5C'],
  dairy: ['#FFFBF0', '#EFE2C6'],
  egg: ['#FFD95E', '#F4B73A'],
  greens: ['#5DB863', '#A5DE8F'],
  ham: ['#FBC9BE', '#EE9F92'],
  herb: ['#23915F', '#74CF96'],
  lemon: ['#FFF2A8', '#FACC2E'],
  lentil: ['#E3A04B', '#C98232'],
  lettuce: ['#9AD66F', '#D2F0AE'],
  mango: ['#FFB52E', '#FFD57A'],
  mushroom: ['#EBD6BC', '#9B6F4F'],
  noodle: ['#FBE7B2', '#DDB669'],
  oat: ['#F3E1BF', '#D8B984'],
  pancake: ['#E8A653', '#F8D99B'],
  peach: ['#FFC56E', '#F47E55'],
  pork: ['#F7D5C0', '#BC7A4A'],
  potato: ['#FFE9A8', '#DDB160'],
  raspberry: ['#E23D6D', '#FB9BB8'],
  salmon: ['#FB8B65', '#FFC9B0'],
  sirloin: ['#DE8379', '#74412F'],
  tomato: ['#F0513F', '#FFA48F'],
  tortilla: ['#FAE1A6', '#DDB160'],
  tuna: ['#EDBDA6', '#D59A80'],
} as const satisfies Record<string, ColorPair>;

export type FoodColor = keyof typeof FOOD_COLORS;

export const CROCKERY_COLORS = {
  blue: ['#4F86F0', '#8DB4FA'],
  green: ['#22B294', '#8FDDBB'],
  violet: ['#9079EC', '#C3B5FB'],
  white: ['#FFFFFF', '#E6ECF7'],
} as const satisfies Record<string, ColorPair>;

export type CrockeryColor = keyof typeof CROCKERY_COLORS;

export const SHADOW_COLOR = 'rgba(15, 23, 42, 0.12)';
export const GLARE_COLOR = 'rgba(255, 255, 255, 0.6)';
