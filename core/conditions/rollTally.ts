export const MAX_FACE = 100;

/** One roll in the form that tests read. It is overwritten for each roll, to avoid allocations. */
export interface RollTally {
  /** The value of each die, in any order. */
  faces: readonly number[];
  /** The number of dice that show each face, indexed by face. */
  readonly faceCounts: Uint8Array;
  total: number;
}

export function createRollTally(faces: readonly number[] = []): RollTally {
  return { faces, faceCounts: new Uint8Array(MAX_FACE + 1), total: 0 };
}
