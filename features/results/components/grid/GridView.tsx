import { useCallback, useState } from "react";

import { Button, Label, LoadingCard, NoticeCard, Row } from "@/components";
import { DiceRow } from "@/components/dice";
import type { Condition } from "@/core/conditions";
import type { CumulativeCounts } from "@/core/cumulativeCounts";
import type { Pool } from "@/core/dice";
import { useTask } from "@/services";

import { AxisPickers } from "./AxisPickers";
import { GridExplorer } from "./GridExplorer";
import { countGrid } from "../../logic/gridCounts";
import { createGridLevel, listCellDice, type GridLevel } from "../../logic/gridLevel";
import { TOO_LARGE_TITLE } from "../../logic/oddsText";

interface GridViewProps {
  pool: Pool;
  condition: Condition;
  outcomeCounts: CumulativeCounts;
}

/** A level of the drill-down, with the way back to the level that it was opened from. */
interface GridStep {
  readonly level: GridLevel;
  readonly selectedCellIndex?: number;
  readonly parent?: GridStep;
}

export function GridView({ pool, condition, outcomeCounts }: GridViewProps) {
  const [step, setStep] = useState<GridStep>(() => ({ level: createGridLevel(pool) }));
  const { level, parent } = step;
  const counts = useTask(useCallback(() => countGrid(level, condition), [level, condition]));

  function openCell(cellIndex: number) {
    setStep({
      level: createGridLevel(level.otherPool, listCellDice(level, cellIndex)),
      parent: { ...step, selectedCellIndex: cellIndex },
    });
  }

  return (
    <>
      {parent && (
        <Row>
          <Button
            icon="arrow-back"
            label="Release"
            accessibilityHint="Returns to the previous grid"
            onPress={() => setStep(parent)}
          />
          <Label>Held</Label>
          <DiceRow dice={level.heldDice} maxCount={8} />
        </Row>
      )}
      <AxisPickers
        level={level}
        onChange={(changedLevel) => setStep({ level: changedLevel, parent })}
      />
      {counts.status === "running" && <LoadingCard minHeight={440} />}
      {counts.result === null && (
        <NoticeCard
          title={TOO_LARGE_TITLE}
          message="This heat map needs too much counting. Try smaller dice, fewer dice or fewer conditions."
        />
      )}
      {counts.result && (
        <GridExplorer
          level={level}
          counts={counts.result}
          outcomeCounts={outcomeCounts}
          initialCellIndex={step.selectedCellIndex}
          onOpenCell={openCell}
        />
      )}
    </>
  );
}
