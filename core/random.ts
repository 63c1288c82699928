/** Overwrites every byte of `target`, which is at most 65,536 bytes long. */
export type FillRandomBytes = (target: Uint8Array<ArrayBuffer>) => void;

/** Number of distinct values of one 16-bit draw. */
export const DRAW_RANGE = 0x10000;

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
    // Rejection sampling: draws past the last multiple of `bound` would bias the low values.
    const acceptLimit = DRAW_RANGE - (DRAW_RANGE % bound);
    for (;;) {
      const draw = this.draws[this.nextIndex++];
      if (draw === undefined) this.refillBuffer();
      else if (draw < acceptLimit) return draw % bound;
    }
  }

  rollDie(sides: number): number {
    return this.drawBelow(sides) + 1;
  }

  private refillBuffer(): void {
    this.fillRandomBytes(new Uint8Array(this.draws.buffer));
    this.nextIndex = 0;
  }
}
