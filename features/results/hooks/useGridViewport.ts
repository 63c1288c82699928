import { useState } from "react";

import type { GridPosition, GridViewport, ZoomControls } from "@/components/charts";
import { centerRange, getRangeSize, isInRange, type IntegerRange } from "@/core/integerRange";

/** Cells per side at each zoom level, from the overview of a D100 to readable cells. */
const ZOOM_SIZES = [100, 30, 10];

/** A grid up to this size is readable as a whole. */
const MAX_UNZOOMED_SIZE = 12;

/** Holds the visible part of a grid, which zooms around `selection`. */
export function useGridViewport(rowCount: number, columnCount: number, selection: GridPosition) {
  const allRows = { min: 1, max: rowCount };
  const allColumns = { min: 1, max: columnCount };
  const [viewport, setViewport] = useState<GridViewport>({ rows: allRows, columns: allColumns });
  const fullSize = Math.max(rowCount, columnCount);
  const visibleSize = Math.max(getRangeSize(viewport.rows), getRangeSize(viewport.columns));

  function createViewport({ row, column }: GridPosition, size = visibleSize): GridViewport {
    return {
      rows: centerRange(row, size, allRows),
      columns: centerRange(column, size, allColumns),
    };
  }

  function panViewport(rowDelta: number, columnDelta: number) {
    const getCenter = ({ min, max }: IntegerRange) => (min + max) / 2;
    setViewport(({ rows, columns }) =>
      createViewport({ row: getCenter(rows) + rowDelta, column: getCenter(columns) + columnDelta }),
    );
  }

  function revealPosition(position: GridPosition) {
    const isVisible =
      isInRange(position.row, viewport.rows) && isInRange(position.column, viewport.columns);
    if (!isVisible) setViewport(createViewport(position));
  }

  const zoom: ZoomControls = {
    canZoomIn: visibleSize > MAX_UNZOOMED_SIZE,
    canZoomOut: visibleSize < fullSize,
    zoomIn: () =>
      setViewport(
        createViewport(
          selection,
          ZOOM_SIZES.find((size) => size < visibleSize),
        ),
      ),
    zoomOut: () =>
      setViewport(
        createViewport(
          selection,
          ZOOM_SIZES.findLast((size) => size > visibleSize),
        ),
      ),
  };

  return { viewport, zoom, panViewport, revealPosition };
}
