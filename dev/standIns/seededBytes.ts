import type { FillRandomBytes } from "@/core/random";

/**
 * A reproducible byte source: a Weyl sequence through an integer hash. It refers to nothing outside
 * itself, because browser tests pass its source text to the page.
 */
export function createSeededBytes(seed: number): FillRandomBytes {
  let state = seed;
  return (target) => {
    for (let index = 0; index < target.length; index++) {
      state = (state + 0x9e3779b9) | 0;
      const mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
      target[index] = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35) >>> 24;
    }
  };
}
