export interface SeededRandom {
  /** From `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A linear congruential generator with the constants of Numerical Recipes. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed >>> 0;

  function getInteger(min: number, max: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  }

  return {
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
  };
}
