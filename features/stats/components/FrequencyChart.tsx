import { maxIndex, range as listIntegers, sum } from "d3-array";
import { useState } from "react";

import { Card } from "@/components";
import { BarChart, ChartLegend, ChartReadout } from "@/components/charts";
import { createBins } from "@/core/bins";
import { formatInteger, formatQuantity } from "@/core/format";
import { formatRange, isInRange, type IntegerRange } from "@/core/integerRange";
import { createOdds } from "@/core/odds";
import { formatPercent } from "@/core/oddsFormat";
import type { Frequencies } from "@/domain/stats";

const CHART_KINDS = {
  total: { title: "Total", unit: "roll", maxBarCount: 50 },
  face: { title: "Face", unit: "throw", maxBarCount: 100 },
};

interface FrequencyChartProps {
  kind: keyof typeof CHART_KINDS;
  frequencies: Frequencies;
  range: IntegerRange;
}

function createHistogram(frequencies: Frequencies, range: IntegerRange, maxBarCount: number) {
  const totalCount = sum(frequencies.values());
  const bars = createBins(range, maxBarCount).map((bin) => {
    const count = sum(listIntegers(bin.min, bin.max + 1), (value) => frequencies.get(value));
    return { bin, count, x: bin.min, value: count / totalCount, accentValue: count / totalCount };
  });
  return { bars, totalCount };
}

export function FrequencyChart({ kind, frequencies, range }: FrequencyChartProps) {
  const { title, unit, maxBarCount } = CHART_KINDS[kind];
  const { bars, totalCount } = createHistogram(frequencies, range, maxBarCount);
  // A value, not an index: new rolls can add bars in front of the selected one.
  const [selectedValue, setSelectedValue] = useState<number>();
  const foundIndex = bars.findIndex(
    ({ bin }) => selectedValue !== undefined && isInRange(selectedValue, bin),
  );
  const selectedIndex = foundIndex >= 0 ? foundIndex : maxIndex(bars, (bar) => bar.count);
  const selectedBar = bars[selectedIndex];
  const selectBar = (index: number) => setSelectedValue(bars[index]?.x);

  return (
    <>
      <Card gap="sm" padding="md">
        <BarChart
          label={`Rolled ${kind}s`}
          bars={bars}
          referenceValue={kind === "face" ? 1 / range.max : undefined}
          selectedIndex={selectedIndex}
          onSelect={selectBar}
        />
        {kind === "face" && (
          <ChartLegend
            items={[
              {
                label: `A fair die: ${formatPercent(createOdds(1, range.max))}`,
                color: "text",
                mark: "line",
              },
            ]}
          />
        )}
      </Card>
      {selectedBar && (
        <ChartReadout
          itemName={kind}
          title={`${title} ${formatRange(selectedBar.bin)} · ${formatPercent(createOdds(selectedBar.count, totalCount))}`}
          details={[`${formatInteger(selectedBar.count)} of ${formatQuantity(totalCount, unit)}`]}
          isFirst={selectedIndex === 0}
          isLast={selectedIndex === bars.length - 1}
          onStep={(direction) => selectBar(selectedIndex + direction)}
        />
      )}
    </>
  );
}
