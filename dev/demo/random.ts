export interface Random {
  getNumber: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that generated data is the same on every run. */
export const createRandom = (seed: number): Random => {
  let state = ((seed + 1) * 1_103_515_245) % MODULUS;
  const getNumber = (min: number, max: number): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
  return {
    getNumber,
    pickItem: (items) => {
      const item = items[Math.floor(getNumber(0, items.length))];
      if (item === undefined) throw new Error("items is empty");
      return item;
    },
  };
};
