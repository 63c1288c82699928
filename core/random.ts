/** Overwrites every byte of `target`, which is at most 65,536 bytes long. */
export type FillRandomBytes = (target: Uint8Array<ArrayBuffer>) => void;

/** Number of distinct values of one 16-bit draw. */
export const DRAW_RANGE = 0x10000;

/** Draws from this limit up are rejected: past the last multiple of `bound`, they would be biased. */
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
   * per 16-bit draw, and 0 marks a rejected draw.
   */
  addTableDraws(totals: Uint16Array, table: Uint8Array, drawCount: number): void {
    // Without a JIT, a call or a property access per draw would double the time of this loop.
    const { draws } = this;
    const bufferLength = draws.length;
    const totalCount = totals.length;
    let { nextIndex } = this;
    for (let index = 0; index < totalCount; index++) {
      let total = totals[index] ?? 0;
      for (let missingCount = drawCount; missingCount > 0;) {
        if (nextIndex === bufferLength) {
          this.refillBuffer();
          nextIndex = 0;
        }
        const entry = table[draws[nextIndex++] ?? 0];
        if (entry) {
          total += entry;
          missingCount--;
        }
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
