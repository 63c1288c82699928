import { useMemo, useState } from "react";

import { Caption, Card, IconButton, Row } from "@/components";
import {
  HeatGrid,
  HeatLegend,
  ZoomButtons,
  type GridPosition,
  type HeatCells,
} from "@/components/charts";
import type { CumulativeCounts } from "@/core/cumulativeCounts";
import { formatPercent } from "@/core/oddsFormat";

import { CellReadout } from "./CellReadout";
import { useGridViewport } from "../../hooks/useGridViewport";
import { formatCell, type GridCounts } from "../../logic/gridCounts";
import { getGridShape, listCellDice, type GridLevel } from "../../logic/gridLevel";

interface GridExplorerProps {
  level: GridLevel;
  counts: GridCounts;
  outcomeCounts: CumulativeCounts;
  /** By default, the first cell with the highest chance. */
  initialCellIndex: number | undefined;
  onOpenCell: (cellIndex: number) => void;
}

function describeGrid({ axisSides: [rowSides, columnSides], otherPool }: GridLevel): string {
  if (!columnSides) return `Every face of the D${rowSides}. Successes are filled in.`;
  const axes = `D${rowSides} down, D${columnSides} across`;
  return otherPool.length > 0
    ? `Chance of success (%): ${axes}`
    : `Totals, successes filled in: ${axes}`;
}

function getCellIndex({ row, column }: GridPosition, columnCount: number): number {
  return (row - 1) * columnCount + column - 1;
}

function getCellPosition(cellIndex: number, columnCount: number): GridPosition {
  return { row: Math.floor(cellIndex / columnCount) + 1, column: (cellIndex % columnCount) + 1 };
}

function createHeatCells(level: GridLevel, counts: GridCounts): HeatCells {
  const { columnCount } = getGridShape(level);
  return {
    getIntensity: (row, column) => counts.intensities[getCellIndex({ row, column }, columnCount)],
    getText: (row, column) => formatCell(level, counts, getCellIndex({ row, column }, columnCount)),
  };
}

export function GridExplorer({
  level,
  counts,
  outcomeCounts,
  initialCellIndex,
  onOpenCell,
}: GridExplorerProps) {
  const { cellCount, rowCount, columnCount } = getGridShape(level);
  const [cellIndex, setCellIndex] = useState(initialCellIndex ?? counts.maxCellIndex);
  const maxOdds = counts.getCellOdds(counts.maxCellIndex);
  const selection = getCellPosition(cellIndex, columnCount);
  const { viewport, zoom, panViewport, revealPosition } = useGridViewport(
    rowCount,
    columnCount,
    selection,
  );
  const cells = useMemo(() => createHeatCells(level, counts), [level, counts]);

  const stepButtons = [
    { icon: "chevron-back", label: "Previous cell", targetIndex: cellIndex - 1 },
    { icon: "chevron-forward", label: "Next cell", targetIndex: cellIndex + 1 },
    { icon: "chevron-up", label: "Previous row", targetIndex: cellIndex - columnCount },
    { icon: "chevron-down", label: "Next row", targetIndex: cellIndex + columnCount },
  ] as const;

  function stepToCell(targetIndex: number) {
    setCellIndex(targetIndex);
    revealPosition(getCellPosition(targetIndex, columnCount));
  }

  return (
    <>
      <Card gap="sm" padding="md">
        <Row>
          <Caption style={{ flex: 1 }}>
            {describeGrid(level)}
            {zoom.canZoomOut && ". Drag to move."}
          </Caption>
          <ZoomButtons zoom={zoom} />
        </Row>
        <HeatGrid
          label="Grid of outcomes"
          cells={cells}
          viewport={viewport}
          hasHeaders={level.axisSides.length === 2}
          selection={selection}
          onSelect={(position) =>
            setCellIndex(Math.min(cellCount - 1, getCellIndex(position, columnCount)))
          }
          onPan={zoom.canZoomOut ? panViewport : undefined}
        />
        {level.otherPool.length > 0 && maxOdds.favourable > 0n && (
          <HeatLegend maxLabel={formatPercent(maxOdds)} />
        )}
      </Card>
      <CellReadout
        knownDice={listCellDice(level, cellIndex)}
        otherPool={level.otherPool}
        odds={counts.getCellOdds(cellIndex)}
        outcomeCounts={outcomeCounts}
        onOpen={() => onOpenCell(cellIndex)}
      />
      <Row justify="center">
        {stepButtons.map(({ icon, label, targetIndex }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            disabled={targetIndex < 0 || targetIndex >= cellCount}
            onPress={() => stepToCell(targetIndex)}
          />
        ))}
      </Row>
    </>
  );
}
