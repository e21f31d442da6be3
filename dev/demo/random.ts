export interface Random {
  /** Returns a number from 0 up to, but not including, 1. */
  nextFraction: () => number;
  /** Both bounds are inclusive. */
  nextInteger: (min: number, max: number) => number;
  nextBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** A seeded MINSTD generator, so that every run produces the same demo data and screenshots. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const nextInteger = (min: number, max: number): number => min + Math.floor(nextFraction() * (max - min + 1));

  return {
    nextFraction,
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('items is empty');
      return item;
    },
  };
}
