import { useState } from "react";

import { runTaskSync } from "@/core/scheduler";
import type { Board } from "@/domain/boards";

import { DayList } from "./DayList";
import type { EntryState } from "./EntryCard";
import { StepRow } from "./StepRow";
import { StepSlider } from "./StepSlider";
import { useHistoryTravel } from "../../hooks/useHistoryTravel";
import { createDayRows } from "../../logic/dayRows";

function getStepState(stepIndex: number, historyIndex: number): EntryState {
  if (stepIndex === historyIndex) return "current";
  return stepIndex < historyIndex ? "past" : "undone";
}

export function StepsView({ board }: { board: Board }) {
  const { history, historyIndex } = board;
  const travelToStep = useHistoryTravel(board);
  // The list follows the slider, but stays still when one of its own rows is tapped.
  const [scrollTargetIndex, setScrollTargetIndex] = useState(historyIndex);

  function travelAndScroll(stepIndex: number) {
    travelToStep(stepIndex);
    setScrollTargetIndex(stepIndex);
  }

  return (
    <>
      <StepSlider board={board} onTravel={travelAndScroll} />
      <DayList
        rows={runTaskSync(createDayRows(history))}
        entryNoun="step"
        scrollTargetIndex={scrollTargetIndex}
        renderEntry={(snapshot, stepIndex) => (
          <StepRow
            snapshot={snapshot}
            state={getStepState(stepIndex, historyIndex)}
            isNewest={stepIndex === history.length - 1}
            isOldest={stepIndex === 0}
            onPress={() => travelToStep(stepIndex)}
          />
        )}
      />
    </>
  );
}
