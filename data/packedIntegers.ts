const RADIX = 36;

/** Each integer in [0, 1296) is packed as this many base-36 characters. */
export const PACKED_INTEGER_LENGTH = 2;

export function packInteger(value: number): string {
  return value.toString(RADIX).padStart(PACKED_INTEGER_LENGTH, "0");
}

export function unpackInteger(text: string, offset: number): number {
  return parseInt(text.slice(offset, offset + PACKED_INTEGER_LENGTH), RADIX);
}
