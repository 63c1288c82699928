import { useMemo, useState } from "react";

import { Caption, Card, ChipGroup, Row } from "@/components";
import {
  BarChart,
  ChartLegend,
  ChartReadout,
  createChanceScale,
  FigureCard,
  getMaxExponent,
  ZoomButtons,
  type LegendItem,
} from "@/components/charts";
import type { Pool } from "@/core/dice";
import { formatDecimal } from "@/core/format";
import { formatRange, type IntegerRange } from "@/core/integerRange";
import { formatPercent } from "@/core/oddsFormat";
import { getPoolStatistics } from "@/core/poolStatistics";

import type { TotalsSelection } from "../../hooks/useTotalsSelection";
import {
  describeSlice,
  describeSplitSource,
  describeTotals,
  getSuccessChance,
  measureSlice,
  type TotalsData,
  type TotalsMode,
} from "../../logic/totalsChart";

const MODE_OPTIONS = [
  { value: "exactly", label: "Exactly" },
  { value: "atLeast", label: "At least" },
  { value: "atMost", label: "At most" },
] as const;

const LEGEND: readonly LegendItem[] = [
  { label: "Succeeds", color: "accentMark", mark: "bar" },
  { label: "Fails", color: "neutralMark", mark: "bar" },
  { label: "Simulated", color: "simulated", mark: "dot" },
];

function createChart(data: TotalsData, bins: readonly IntegerRange[], mode: TotalsMode) {
  const slices = bins.map((bin) => ({ x: bin.min, ...measureSlice(data, bin, mode) }));
  const { scaleOdds, formatValue } = createChanceScale(
    getMaxExponent(slices.map((slice) => slice.chance)),
  );
  const bars = slices.map((slice) => ({
    x: slice.x,
    value: scaleOdds(slice.chance),
    accentValue: scaleOdds(getSuccessChance(slice)),
    markerValue: slice.simulated && scaleOdds(slice.simulated.chance),
  }));
  return { bars, formatValue };
}

interface TotalsViewProps {
  pool: Pool;
  data: TotalsData;
  selection: TotalsSelection;
}

export function TotalsView({ pool, data, selection }: TotalsViewProps) {
  const { bins, selectedBin } = selection;
  const [mode, setMode] = useState<TotalsMode>("exactly");
  const chart = useMemo(() => createChart(data, bins, mode), [data, bins, mode]);
  const selectedSlice = measureSlice(data, selectedBin, mode);
  const splitNote = describeSplitSource(data);
  const { range, mean, standardDeviation } = getPoolStatistics(pool);

  return (
    <>
      <Card gap="sm" padding="md">
        <ChipGroup label="Chart" options={MODE_OPTIONS} value={mode} onChange={setMode} />
        <BarChart
          label="Chart of totals"
          {...chart}
          selectedIndex={selection.selectedIndex}
          onSelect={selection.selectBin}
        />
        <Row justify="space-between">
          <ChartLegend items={LEGEND} />
          <ZoomButtons zoom={selection.zoom} />
        </Row>
        {splitNote !== null && <Caption>{splitNote}</Caption>}
      </Card>
      <ChartReadout
        itemName="total"
        title={`${describeTotals(selectedBin, mode)} · ${formatPercent(selectedSlice.chance)}`}
        details={describeSlice(selectedSlice)}
        isFirst={selectedBin.min === range.min}
        isLast={selectedBin.max === range.max}
        onStep={selection.stepSelection}
      />
      <FigureCard
        figures={[
          { label: "Mean", value: formatDecimal(mean) },
          { label: "Median", value: formatDecimal(mean) },
          { label: "Std dev", value: formatDecimal(standardDeviation) },
          { label: "Range", value: formatRange(range) },
        ]}
      />
    </>
  );
}
