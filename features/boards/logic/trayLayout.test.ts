import * as fc from "fast-check";

import { findCellIndex, getTrayLayout } from "./trayLayout";

test("cells are touchable and fit the width of any tray", () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 201 }),
    fc.integer({ min: 200, max: 560 }),
    fc.integer({ min: 0, max: 1200 }),
    (cellCount, width, height) => {
      const { columnCount, cellWidth, cellHeight } = getTrayLayout(cellCount, width, height);
      expect(Math.min(cellWidth, cellHeight)).toBeGreaterThanOrEqual(44);
      expect(columnCount * cellWidth).toBeLessThanOrEqual(width);
    },
  );
  fc.assert(property, { seed: 3 });
});

test("a tray scrolls only if its dice are at their smallest", () => {
  const smallestDieSize = getTrayLayout(200, 358, 360).dieSize;
  for (let cellCount = 1; cellCount <= 200; cellCount++) {
    const { columnCount, cellHeight, dieSize } = getTrayLayout(cellCount, 358, 360);
    const gridHeight = Math.ceil(cellCount / columnCount) * cellHeight;
    expect(gridHeight <= 360 || dieSize === smallestDieSize).toBe(true);
  }
});

test.each([
  [2, 2],
  [6, 3],
  [12, 4],
  [200, 7],
])("%i cells take %i columns on a phone", (cellCount, expected) => {
  expect(getTrayLayout(cellCount, 358, 360).columnCount).toBe(expected);
});

test.each([
  [{ x: 0, y: 0 }, 0],
  [{ x: 149, y: 60 }, 5],
  [{ x: 150, y: 60 }, -1],
  [{ x: -1, y: 60 }, -1],
])("the point %j is in cell %i", (point, expected) => {
  expect(findCellIndex({ columnCount: 3, cellWidth: 50, cellHeight: 60 }, point)).toBe(expected);
});
