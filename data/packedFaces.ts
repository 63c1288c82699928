import { DIE_SIDES, type DieSides } from "@/core/dice";

import { packInteger, unpackInteger } from "./packedIntegers";

/** A die's type and value, with two flag bits whose meaning belongs to the caller. */
interface FlaggedFace {
  readonly sides: DieSides;
  readonly value: number | null;
  readonly flags: number;
}

const FLAG_VALUES = [0, 1, 2, 3];

/** The index in this table is the stored code, so its order is part of the storage format. */
const FLAGGED_FACES: readonly FlaggedFace[] = DIE_SIDES.flatMap((sides) =>
  [null, ...Array.from({ length: sides }, (_, index) => index + 1)].flatMap((value) =>
    FLAG_VALUES.map((flags) => ({ sides, value, flags })),
  ),
);

const FIRST_CODE_BY_SIDES = Object.fromEntries(
  DIE_SIDES.map((sides) => [sides, FLAGGED_FACES.findIndex((face) => face.sides === sides)]),
) as Record<DieSides, number>;

export function packFace(sides: DieSides, value: number | null, flags: number): string {
  return packInteger(FIRST_CODE_BY_SIDES[sides] + (value ?? 0) * FLAG_VALUES.length + flags);
}

export function unpackFace(text: string, offset: number): FlaggedFace {
  const code = unpackInteger(text, offset);
  const face = FLAGGED_FACES[code];
  if (!face) throw new RangeError(`Invalid face code ${code} at offset ${offset}`);
  return face;
}
