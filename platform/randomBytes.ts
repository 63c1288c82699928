import { getRandomValues } from "expo-crypto";

import type { FillRandomBytes } from "@/core/random";

// Not `getRandomBytes`, which can fall back to `Math.random` in development.
export const fillRandomBytes: FillRandomBytes = (target) => {
  getRandomValues(target);
};
