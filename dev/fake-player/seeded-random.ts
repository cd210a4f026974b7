export interface Random {
  /** A float in [min, max). */
  getFloat(min?: number, max?: number): number;
  /** An integer in [min, max]. */
  getInteger(min: number, max: number): number;
  pickOne<Value>(values: readonly Value[]): Value;
  /** Returns a shuffled copy. */
  shuffle<Value>(values: readonly Value[]): Value[];
}

/** A Mulberry32 generator: equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed | 0;

  function getFloat(min = 0, max = 1) {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  const getInteger = (min: number, max: number) => Math.floor(getFloat(min, max + 1));

  return {
    getFloat,
    getInteger,
    pickOne(values) {
      const value = values[getInteger(0, values.length - 1)];
      if (value === undefined) throw new RangeError('values must not be empty');
      return value;
    },
    shuffle: (values) =>
      values
        .map((value) => ({ value, rank: getFloat() }))
        .sort((left, right) => left.rank - right.rank)
        .map(({ value }) => value),
  };
}
