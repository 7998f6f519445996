export interface Random {
  /** Returns a uniform value from `min` up to, but not including, `max`. */
  getUniform(min: number, max: number): number;
  /** Returns a normally distributed value with mean 0. */
  getNormal(standardDeviation: number): number;
}

const MODULUS = 2 ** 32;
const WEYL_INCREMENT = 0x9e3779b9;

/** A SplitMix32 generator: equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed;
  function getFraction(): number {
    state = (state + WEYL_INCREMENT) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / MODULUS;
  }
  return {
    getUniform: (min, max) => min + (max - min) * getFraction(),
    getNormal: (standardDeviation) =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - getFraction())) *
      Math.cos(2 * Math.PI * getFraction()),
  };
}
