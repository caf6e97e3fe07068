export interface Random {
  /** Returns a number from `min` up to, but excluding, `max`. */
  pickNumber: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** Returns a Mulberry32 generator, whose sequence for `seed` is the same on every runtime. */
export function createRandom(seed: number): Random {
  let state = seed;

  function pickNumber(min: number, max: number): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    const fraction = ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
    return min + fraction * (max - min);
  }

  return { pickNumber, pickItem: (items) => items[Math.floor(pickNumber(0, items.length))] };
}
