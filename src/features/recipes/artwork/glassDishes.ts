import type { Dish } from './dish';

export const GLASS_DISHES = {
  mangoLassi: {
    vessel: ['glass', 'green', 'mango'],
    layers: [
      ['cube', 'mango', 'trio', [-54, 41, 0, 1.3]],
      ['leaf', 'herb', 'pair', [-15, -33, 0, 0.9]],
      ['wedge', 'peach', 'pair', [50, 42, 40, 1.1]],
    ],
  },
  overnightOats: {
    vessel: ['jar', 'violet', 'oat'],
    layers: [
      ['ball', 'raspberry', 'arc', [-4, -37, 0, 1.1]],
      ['ball', 'raspberry', 'pair', [-4, -31, -20, 1.1]],
      ['leaf', 'herb', 'single', [25, -37, 40, 0.9]],
      ['grain', 'blackBean', 'scatter', [3, 18, 0, 0.8]],
      ['ball', 'raspberry', 'pair', [58, 49, 0, 1.2]],
    ],
  },
  bananaShake: {
    vessel: ['glass', 'blue', 'banana'],
    layers: [
      ['round', 'banana', 'single', [-31, -38, 0, 1.7]],
      ['round', 'banana', 'trio', [54, 40, 0, 1.1]],
      ['grain', 'almond', 'heap', [4, 6, 0, 1.2]],
    ],
  },
  cocoaYogurtPot: {
    vessel: ['jar', 'blue', 'cocoa'],
    layers: [
      ['berry', 'raspberry', 'pair', [-6, -38, 180, 1.4]],
      ['leaf', 'herb', 'single', [22, -37, 40, 0.9]],
      ['berry', 'raspberry', 'single', [-58, 45, -30, 1.5]],
    ],
  },
} satisfies Record<string, Dish>;
