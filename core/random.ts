/** Overwrites every byte of `target`, which is at most 65,536 bytes long. */
export type FillRandomBytes = (target: Uint8Array<ArrayBuffer>) => void;

/** Number of distinct values of one 16-bit draw. */
export const DRAW_RANGE = 0x10000;

const TOTAL_BIT_COUNT = 15;

/** Marks a rejected draw in a table for `addTableDraws`. */
export const REJECTED_ENTRY = 1 << TOTAL_BIT_COUNT;

/** Draws from the last multiple of `bound` up are rejected, since they would favour low values. */
export function getAcceptLimit(bound: number): number {
  return DRAW_RANGE - (DRAW_RANGE % bound);
}

/** Converts random bytes, read `bufferLength` 16-bit draws at a time, to uniform integers. */
export class RandomSource {
  private readonly draws: Uint16Array<ArrayBuffer>;
  private nextIndex: number;

  constructor(
    private readonly fillRandomBytes: FillRandomBytes,
    bufferLength = 256,
  ) {
    this.draws = new Uint16Array(bufferLength);
    this.nextIndex = bufferLength;
  }

  /** Returns a uniform integer in [0, bound), for a `bound` of at most `DRAW_RANGE`. */
  drawBelow(bound: number): number {
    const acceptLimit = getAcceptLimit(bound);
    for (;;) {
      const draw = this.draws[this.nextIndex++];
      if (draw === undefined) this.refillBuffer();
      else if (draw < acceptLimit) return draw % bound;
    }
  }

  rollDie(sides: number): number {
    return this.drawBelow(sides) + 1;
  }

  /**
   * Adds `drawCount` random entries of `table` to each element of `totals`. The table has one entry
   * per 16-bit draw. Totals must stay below `REJECTED_ENTRY`, and `drawCount` must fit the buffer.
   */
  addTableDraws(totals: Uint16Array, table: Uint16Array, drawCount: number): void {
    const { draws } = this;
    // Without a JIT, each read of a typed array's length is a call.
    const bufferLength = draws.length;
    const totalCount = totals.length;
    let { nextIndex } = this;
    for (let index = 0; index < totalCount; index++) {
      let total = totals[index] ?? 0;
      let missingCount = drawCount;
      for (;;) {
        if (nextIndex + missingCount > bufferLength) {
          this.refillBuffer();
          nextIndex = 0;
        }
        // This loop has no branch: rejections add up in the high bits and are then drawn again.
        const endIndex = nextIndex + missingCount;
        for (; nextIndex < endIndex; nextIndex++) total += table[draws[nextIndex] ?? 0] ?? 0;
        if (total < REJECTED_ENTRY) break;
        missingCount = total >> TOTAL_BIT_COUNT;
        total -= missingCount << TOTAL_BIT_COUNT;
      }
      totals[index] = total;
    }
    this.nextIndex = nextIndex;
  }

  private refillBuffer(): void {
    this.fillRandomBytes(new Uint8Array(this.draws.buffer));
    this.nextIndex = 0;
  }
}
