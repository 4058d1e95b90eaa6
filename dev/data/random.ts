export interface Random {
  /** Returns an integer from 0 to `upperBound - 1`. */
  getInteger: (upperBound: number) => number;
  /** Returns true with the given probability. */
  getBoolean: (probability: number) => boolean;
  getElement: <Element>(elements: readonly Element[]) => Element;
}

/** Creates a deterministic pseudorandom generator (Mulberry32). */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  const getInteger = (upperBound: number) => Math.floor(getFraction() * upperBound);

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    getElement(elements) {
      const element = elements[getInteger(elements.length)];
      if (element === undefined) throw new RangeError('elements must not be empty');
      return element;
    },
  };
}
