import type { RandomSource } from "@/core/random";

const ID_RADIX = 36;
const RANDOM_SUFFIX_LENGTH = 6;

/** Returns a short alphanumeric id. `crypto.randomUUID` is unavailable on plain HTTP. */
export function createId(time: number, random: RandomSource): string {
  const suffix = Array.from({ length: RANDOM_SUFFIX_LENGTH }, () => random.drawBelow(ID_RADIX));
  return [time, ...suffix].map((part) => part.toString(ID_RADIX)).join("");
}
