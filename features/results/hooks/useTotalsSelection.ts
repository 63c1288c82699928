import { useMemo, useState } from "react";

import type { ZoomControls } from "@/components/charts";
import { createBins } from "@/core/bins";
import type { CountQuery } from "@/core/counting";
import { centerRange, getRangeSize, isInRange } from "@/core/integerRange";
import { getPoolStatistics } from "@/core/poolStatistics";

import { chooseInitialTotal, frameLikelyTotals, MIN_WINDOW_SIZE } from "../logic/totalsWindow";

const MAX_BAR_COUNT = 110;
const ZOOM_FACTOR = 4;

export type TotalsSelection = ReturnType<typeof useTotalsSelection>;

/** Holds the visible totals of the chart, their bins, and the selected bin. */
export function useTotalsSelection({ pool, condition }: CountQuery) {
  const bounds = useMemo(() => getPoolStatistics(pool).range, [pool]);
  const [visibleTotals, setVisibleTotals] = useState(() => frameLikelyTotals(pool));
  const [selectedTotal, setSelectedTotal] = useState(() => chooseInitialTotal(pool, condition));
  const bins = useMemo(
    () => createBins(visibleTotals, MAX_BAR_COUNT, bounds),
    [visibleTotals, bounds],
  );
  const selectedIndex = bins.findIndex((bin) => isInRange(selectedTotal, bin));
  const selectedBin = bins[selectedIndex] ?? { min: selectedTotal, max: selectedTotal };
  const visibleCount = getRangeSize(visibleTotals);

  function selectBin(index: number) {
    setSelectedTotal(bins[index]?.min ?? selectedTotal);
  }

  function stepSelection(direction: -1 | 1) {
    const total = direction > 0 ? selectedBin.max + 1 : selectedBin.min - 1;
    setSelectedTotal(total);
    if (!bins[selectedIndex + direction])
      setVisibleTotals(centerRange(total, visibleCount, bounds));
  }

  function resizeWindow(size: number) {
    setVisibleTotals(
      centerRange(selectedTotal, Math.max(MIN_WINDOW_SIZE, Math.round(size)), bounds),
    );
  }

  const zoom: ZoomControls = {
    canZoomIn: visibleCount > MIN_WINDOW_SIZE,
    canZoomOut: visibleCount < getRangeSize(bounds),
    zoomIn: () => resizeWindow(visibleCount / ZOOM_FACTOR),
    zoomOut: () => resizeWindow(visibleCount * ZOOM_FACTOR),
  };

  return { bins, selectedIndex, selectedBin, selectBin, stepSelection, zoom };
}
