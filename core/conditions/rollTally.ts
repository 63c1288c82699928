export const MAX_FACE = 100;

/** One roll without the order of its dice. It is reused between rolls to avoid allocations. */
export class RollTally {
  /** Indexed by face. */
  readonly faceCounts = new Uint8Array(MAX_FACE + 1);
  faces: readonly number[] = [];
  total = 0;

  setFaces(faces: readonly number[]): void {
    this.faceCounts.fill(0);
    this.faces = faces;
    this.total = 0;
    for (const face of faces) {
      this.faceCounts[face] = (this.faceCounts[face] ?? 0) + 1;
      this.total += face;
    }
  }
}
