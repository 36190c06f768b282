import type { Dish } from './dish';

export const PLATE_DISHES = {
  spinachOmelet: {
    vessel: ['plate', 'white'],
    layers: [
      ['leaf', 'herb', 'fan', [2, 24, 170, 1.3]],
      ['halfMoon', 'egg', 'single', [-2, -6, -15, 1.55]],
      ['leaf', 'herb', 'arc', [-6, -24, -15, 0.75]],
      ['cube', 'dairy', 'trio', [2, -5, 0, 0.8]],
    ],
  },
  chickenTacos: {
    vessel: ['plate', 'green'],
    layers: [
      ['leaf', 'herb', 'crown', [-8, -10, -20, 0.95]],
      ['cube', 'tomato', 'crown', [-8, -10, -28, 0.95]],
      ['halfMoon', 'tortilla', 'single', [-8, -10, -20, 0.95]],
      ['cube', 'chicken', 'crown', [10, 24, -10, 1.05]],
      ['ball', 'tomato', 'crown', [10, 24, -24, 1]],
      ['halfMoon', 'tortilla', 'single', [10, 24, -20, 1]],
    ],
  },
  smokedSalmonToast: {
    vessel: ['plate', 'white'],
    layers: [
      ['toast', 'bread', 'single', [0, 0, -12, 1.6]],
      ['mound', 'dairy', 'single', [0, 0, 0, 1.5]],
      ['ribbon', 'salmon', 'stack', [0, -4, -12, 1.5]],
      ['round', 'cucumber', 'arc', [8, 25, 165, 1]],
      ['leaf', 'herb', 'pair', [0, -8, 0, 0.55]],
    ],
  },
  bananaPancakes: {
    vessel: ['plate', 'blue'],
    layers: [
      ['disc', 'pancake', 'single', [-14, 13, 0, 1.1]],
      ['disc', 'pancake', 'single', [15, 8, 0, 1.1]],
      ['disc', 'pancake', 'single', [-1, -11, 0, 1.2]],
      ['round', 'banana', 'trio', [-1, -12, 0, 1.1]],
    ],
  },
  tunaBeanSalad: {
    vessel: ['plate', 'white'],
    layers: [
      ['leaf', 'lettuce', 'ring', [0, 0, 0, 1.2]],
      ['leaf', 'greens', 'ring', [0, 0, 36, 1.15]],
      ['round', 'tomato', 'ring', [0, 0, 20, 0.95]],
      ['bean', 'dairy', 'scatter', [0, 0, 30, 1]],
      ['mound', 'tuna', 'single', [0, 0, 0, 1.05]],
    ],
  },
  steamedCod: {
    vessel: ['plate', 'blue'],
    layers: [
      ['spear', 'greens', 'bundle', [-27, -8, 20, 1.1]],
      ['round', 'potato', 'trio', [24, -17, 0, 1.25]],
      ['fillet', 'cod', 'single', [3, 15, 50, 1.15]],
      ['leaf', 'herb', 'pair', [2, 14, 0, 0.55]],
    ],
  },
  turkeyWrap: {
    vessel: ['plate', 'violet'],
    layers: [
      ['leaf', 'herb', 'fan', [-22, -24, -20, 0.8]],
      ['round', 'ham', 'pair', [-21, -20, -30, 0.85]],
      ['wrap', 'tortilla', 'single', [-12, 4, -20, 1]],
      ['leaf', 'herb', 'fan', [21, -22, 10, 0.8]],
      ['round', 'ham', 'pair', [20, -17, -10, 0.85]],
      ['wrap', 'tortilla', 'single', [16, 8, 10, 1]],
    ],
  },
  steakMushrooms: {
    vessel: ['plate', 'white'],
    layers: [
      ['slice', 'sirloin', 'fan', [6, -17, 15, 1.45]],
      ['floret', 'herb', 'trio', [-23, 19, 0, 1.15]],
      ['mushroom', 'mushroom', 'trio', [17, 28, 0, 1.1]],
    ],
  },
  softScramble: {
    vessel: ['plate', 'green'],
    layers: [
      ['toast', 'bread', 'single', [-16, -11, -25, 1.15]],
      ['mound', 'egg', 'single', [14, 12, 0, 1.45]],
      ['grain', 'herb', 'heap', [14, 12, 0, 1]],
    ],
  },
  porkSweetPotato: {
    vessel: ['plate', 'white'],
    layers: [
      ['spear', 'herb', 'bundle', [2, -29, 80, 1.2]],
      ['round', 'pork', 'trio', [-18, 12, 0, 1.75]],
      ['cube', 'carrot', 'heap', [27, 15, 0, 1.1]],
    ],
  },
} satisfies Record<string, Dish>;
