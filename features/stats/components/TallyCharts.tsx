import { useState } from "react";

import { ChipGroup, Label, ScreenScrollView } from "@/components";
import { FigureCard } from "@/components/charts";
import { DIE_SIDES, type DieSides } from "@/core/dice";
import { formatDecimal, formatInteger } from "@/core/format";
import { summarizeFrequencies, type RollTally } from "@/domain/stats";

import { FrequencyChart } from "./FrequencyChart";

export function TallyCharts({ tally: { totals, facesBySides } }: { tally: RollTally }) {
  const { count, min, max, mean, standardDeviation } = summarizeFrequencies(totals);
  const [preferredSides, setPreferredSides] = useState<DieSides>();
  const thrownSides = DIE_SIDES.filter((sides) => facesBySides.has(sides));
  const sides = thrownSides.find((candidate) => candidate === preferredSides) ?? thrownSides[0];
  const faces = sides && facesBySides.get(sides);

  return (
    <ScreenScrollView>
      <FigureCard
        figures={[
          { label: "Rolls", value: formatInteger(count) },
          { label: "Mean", value: formatDecimal(mean) },
          { label: "Min", value: formatInteger(min) },
          { label: "Max", value: formatInteger(max) },
          { label: "Std dev", value: formatDecimal(standardDeviation) },
        ]}
      />
      <Label>Totals</Label>
      <FrequencyChart kind="total" frequencies={totals} range={{ min, max }} />
      {faces && (
        <>
          <Label>Faces</Label>
          <ChipGroup
            label="Die type"
            options={thrownSides.map((value) => ({ value, label: `D${value}` }))}
            value={sides}
            onChange={setPreferredSides}
          />
          <FrequencyChart
            key={sides}
            kind="face"
            frequencies={faces}
            range={{ min: 1, max: sides }}
          />
        </>
      )}
    </ScreenScrollView>
  );
}
