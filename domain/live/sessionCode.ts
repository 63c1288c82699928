import type { RandomSource } from "@/core/random";

export const CODE_LENGTH = 6;

/** Omits the look-alike groups 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
const CODE_ALPHABET = "34679ACDEFGHJKMNPRTWXY";

export function createCode(random: RandomSource, length = CODE_LENGTH): string {
  return Array.from({ length }, () => CODE_ALPHABET[random.drawBelow(CODE_ALPHABET.length)]).join(
    "",
  );
}

export function normalizeCode(text: string): string {
  return text.replace(/\s/g, "").toUpperCase();
}

/** Returns the message for a code field, or null if the code is complete. */
export function getCodeError(text: string): string | null {
  return normalizeCode(text).length === CODE_LENGTH
    ? null
    : `Enter the ${CODE_LENGTH} characters that the host sees`;
}
