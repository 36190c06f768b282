export type Position = readonly [x: number, y: number, degrees?: number, scale?: number];

/** Where the pieces of one food lie, relative to the centre of their group. */
export const ARRANGEMENTS = {
  single: [[0, 0]],
  pair: [
    [-9, -3, -20],
    [9, 4, 25],
  ],
  trio: [
    [-9, -6, -25],
    [9, -5, 35],
    [0, 10, 170],
  ],
  heap: [
    [-5, -10, 20],
    [6, -9, 70],
    [-11, 0, 130],
    [0, 0, 40],
    [11, 1, 100],
    [-5, 10, 80],
    [6, 10, 10],
  ],
  fan: [
    [14, 2, 15],
    [5, 0, 5],
    [-5, 0, -5],
    [-14, 2, -15],
  ],
  bundle: [
    [-9, 2, -3],
    [-3, -2, 2],
    [3, 2, -2],
    [9, -1, 4],
  ],
  stack: [
    [0, 12],
    [0, 6],
    [0, 0],
    [0, -6],
    [0, -12],
  ],
  arc: [
    [-19, 6, -40],
    [-7, 0, 0],
    [7, 0, 40],
    [19, 6, 80],
  ],
  crown: [
    [-27, -6, -60],
    [-15, -17, -30],
    [0, -21],
    [15, -17, 30],
    [27, -6, 60],
  ],
  ring: [
    [0, -29, 10],
    [28, -9, 95],
    [17, 24, 150],
    [-17, 24, 230],
    [-28, -9, 300],
  ],
  scatter: [
    [-22, -20, 30],
    [6, -31, 110],
    [28, -10, 60],
    [21, 21, 160],
    [-6, 30, 80],
    [-30, 7, 140],
    [2, -3, 20],
  ],
} as const satisfies Record<string, readonly Position[]>;

export type Arrangement = keyof typeof ARRANGEMENTS;

export function toTransform([x, y, degrees = 0, scale = 1]: Position): string {
  return `translate(${x} ${y}) rotate(${degrees}) scale(${scale})`;
}
