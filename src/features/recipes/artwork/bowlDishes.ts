import type { Dish } from './dish';

export const BOWL_DISHES = {
  berryYogurtBowl: {
    vessel: ['bowl', 'blue', 'dairy'],
    layers: [
      ['berry', 'raspberry', 'trio', [-19, -15, 0, 1.15]],
      ['ball', 'blueberry', 'heap', [21, -6, 0, 1.1]],
      ['bean', 'almond', 'arc', [-3, 31, 190, 0.9]],
      ['leaf', 'herb', 'pair', [3, 11, 0, 0.6]],
    ],
  },
  salmonRiceBowl: {
    vessel: ['bowl', 'blue', 'dairy'],
    layers: [
      ['mound', 'dairy', 'single', [-6, -4, 0, 2]],
      ['round', 'cucumber', 'arc', [-27, -14, -60, 1]],
      ['bean', 'greens', 'heap', [-12, 28, 0, 1]],
      ['fillet', 'salmon', 'single', [15, -3, 15, 1.25]],
      ['grain', 'blackBean', 'heap', [15, -5, 0, 0.7]],
    ],
  },
  chickenRiceSoup: {
    vessel: ['bowl', 'green', 'broth'],
    layers: [
      ['grain', 'dairy', 'scatter', [0, 0, 0, 1.3]],
      ['grain', 'dairy', 'ring', [0, 0, 50, 1.3]],
      ['round', 'carrot', 'ring', [0, 0, 20, 1.1]],
      ['slice', 'chicken', 'fan', [0, 0, 30, 1]],
      ['leaf', 'herb', 'ring', [0, 0, 56, 0.8]],
    ],
  },
  shrimpNoodles: {
    vessel: ['bowl', 'violet', 'noodle'],
    layers: [
      ['ribbon', 'noodle', 'stack', [-10, -12, -30, 1.6]],
      ['ribbon', 'noodle', 'stack', [12, 10, 60, 1.6]],
      ['shrimp', 'salmon', 'ring', [0, 0, 0, 1.1]],
      ['floret', 'herb', 'pair', [0, 0, 0, 1]],
    ],
  },
  lentilSoup: {
    vessel: ['bowl', 'blue', 'lentil'],
    layers: [
      ['ball', 'chickpea', 'scatter', [0, 0, 0, 0.9]],
      ['cube', 'carrot', 'ring', [0, 0, 15, 1.1]],
      ['leaf', 'herb', 'ring', [0, 0, 50, 0.8]],
      ['ball', 'chickpea', 'ring', [0, 0, 0, 1.3]],
      ['mound', 'dairy', 'single', [0, 0, 0, 0.7]],
    ],
  },
  turkeyChili: {
    vessel: ['bowl', 'white', 'chili'],
    layers: [
      ['bean', 'blackBean', 'scatter', [0, 0, 0, 1.1]],
      ['cube', 'chicken', 'ring', [0, 0, 30, 1]],
      ['cube', 'carrot', 'ring', [0, 0, 0, 1.25]],
      ['mound', 'dairy', 'single', [0, 0, 0, 0.75]],
      ['leaf', 'herb', 'pair', [0, 0, 0, 0.55]],
    ],
  },
  peachCottageBowl: {
    vessel: ['bowl', 'green', 'dairy'],
    layers: [
      ['mound', 'dairy', 'single', [-6, 6, 0, 1.7]],
      ['wedge', 'peach', 'fan', [6, -17, 20, 1.35]],
      ['bean', 'almond', 'heap', [-14, 24, 0, 0.9]],
      ['leaf', 'herb', 'pair', [22, 20, 0, 0.7]],
    ],
  },
  edamameQuinoaBowl: {
    vessel: ['bowl', 'white', 'oat'],
    layers: [
      ['mound', 'oat', 'single', [0, 0, 0, 2.1]],
      ['bean', 'greens', 'heap', [-21, -16, 0, 1.25]],
      ['spear', 'carrot', 'bundle', [-10, 26, 110, 0.85]],
      ['eggHalf', 'egg', 'pair', [20, -4, 70, 1.15]],
    ],
  },
  eggDropSoup: {
    vessel: ['bowl', 'blue', 'broth'],
    layers: [
      ['ribbon', 'dairy', 'ring', [0, 0, 0, 1]],
      ['ribbon', 'egg', 'trio', [0, 0, 20, 1.2]],
      ['ball', 'greens', 'scatter', [0, 0, 15, 0.95]],
    ],
  },
  chickpeaFetaSalad: {
    vessel: ['bowl', 'violet', 'dairy'],
    layers: [
      ['round', 'cucumber', 'arc', [0, -31, 0, 1.1]],
      ['ball', 'chickpea', 'heap', [-20, 9, 0, 1.25]],
      ['round', 'tomato', 'trio', [25, 6, 0, 1]],
      ['cube', 'dairy', 'trio', [5, 29, 0, 0.95]],
      ['leaf', 'herb', 'pair', [3, -8, 0, 0.7]],
    ],
  },
} satisfies Record<string, Dish>;
