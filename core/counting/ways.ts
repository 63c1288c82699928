/** Returns the ways to choose `count` of `dieCount` dice and give each one of `faceCount` faces. */
type WaysLookup = (dieCount: number, count: number, faceCount: number) => bigint;

/** Each row of C(dieCount, count) · faceCount^count is computed only as far as it is read. */
export function createWaysLookup(): WaysLookup {
  const rowsByFaceCount: bigint[][][] = [];
  return (dieCount, count, faceCount) => {
    if (count < 0 || count > dieCount) return 0n;
    const rows = (rowsByFaceCount[faceCount] ??= []);
    const row = (rows[dieCount] ??= [1n]);
    for (let index = row.length; index <= count; index++) {
      const factor = BigInt((dieCount - index + 1) * faceCount);
      row.push(((row[index - 1] ?? 0n) * factor) / BigInt(index));
    }
    return row[count] ?? 0n;
  };
}
