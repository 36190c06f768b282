export interface Random {
  /** Uniform in [min, max). */
  getNumber(min: number, max: number): number;
  /** Uniform, and both ends are inclusive. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same positive `seed` gives the same sequence on every engine. */
export function createRandom(seed: number): Random {
  let state = seed;
  function getNumber(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }
  return {
    getNumber,
    getInteger: (min, max) => Math.floor(getNumber(min, max + 1)),
    getBoolean: (probability) => getNumber(0, 1) < probability,
    pickItem: (items) => items[Math.floor(getNumber(0, items.length))],
  };
}
