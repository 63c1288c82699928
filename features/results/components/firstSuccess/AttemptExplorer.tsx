import { useMemo, useState } from "react";

import { Caption, Card } from "@/components";
import {
  BarChart,
  ChartReadout,
  createChanceScale,
  FigureCard,
  getMaxExponent,
} from "@/components/charts";
import { countAttemptsNeeded } from "@/core/firstSuccess";
import type { Odds } from "@/core/odds";
import { formatCount, formatReciprocal } from "@/core/oddsFormat";

import { AttemptTable } from "./AttemptTable";
import { listAttemptRows } from "../../logic/attemptRows";

export function AttemptExplorer({ odds }: { odds: Odds }) {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const rows = useMemo(() => listAttemptRows(odds), [odds]);
  const { scaleLogChance, formatValue } = createChanceScale(getMaxExponent([odds]));
  // The accent covers the attempts that add up to the chance by the selected one.
  const bars = rows.map(({ attempt, logChanceOn }, index) => {
    const value = scaleLogChance(logChanceOn);
    return { x: attempt, value, accentValue: index <= selectedIndex ? value : 0 };
  });
  const selectedRow = rows[selectedIndex];

  return (
    <>
      <FigureCard
        figures={[
          { label: "Expected attempts", value: formatReciprocal(odds) },
          { label: "50% by", value: formatCount(countAttemptsNeeded(odds, 0.5)) },
          { label: "95% by", value: formatCount(countAttemptsNeeded(odds, 0.95)) },
        ]}
      />
      <Card gap="sm" padding="md">
        <Caption>Chance that the first success is on each attempt</Caption>
        <BarChart
          label="Chart of first success"
          bars={bars}
          formatValue={formatValue}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </Card>
      {selectedRow && (
        <ChartReadout
          itemName="attempt"
          title={`Attempt ${selectedRow.attempt} · ${selectedRow.percentOn}`}
          details={[`${selectedRow.percentBy} by this attempt`]}
          isFirst={selectedIndex === 0}
          isLast={selectedIndex === rows.length - 1}
          onStep={(direction) => setSelectedIndex(selectedIndex + direction)}
        />
      )}
      <AttemptTable rows={rows} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
    </>
  );
}
