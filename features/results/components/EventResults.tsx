import { useDeferredValue, useState } from "react";
import { useStore } from "zustand";

import { LoadingCard } from "@/components";
import type { SimEvent } from "@/domain/events";

import { useExactCount, type ExactCount } from "../hooks/useExactCount";
import { useRecordResult } from "../hooks/useRecordResult";
import { useSimulationStore } from "../hooks/useSimulationStore";
import { useTotalsData } from "../hooks/useTotalsData";
import { useTotalsSelection } from "../hooks/useTotalsSelection";
import { FirstSuccessView } from "./firstSuccess/FirstSuccessView";
import { GridView } from "./grid/GridView";
import { OutcomesView } from "./outcomes/OutcomesView";
import { ResultsLayout, type ResultView } from "./ResultsLayout";
import { SummaryCard } from "./summary/SummaryCard";
import { TotalsView } from "./totals/TotalsView";

interface EventResultsProps {
  event: SimEvent;
  isFocused: boolean;
  onOpenWhatIf: () => void;
}

/** Runs `event` and shows its results. Each save of the event starts a new run. */
export function EventResults({ event, isFocused, onOpenWhatIf }: EventResultsProps) {
  // Outlives a run, so that a value applied from What if keeps its exact figure.
  const [isCountRequested, setIsCountRequested] = useState(false);
  const exactCount = useExactCount(event, isCountRequested);
  // The tap renders only the screen's frame. Its content follows in an interruptible render.
  const isFrameShown = useDeferredValue(true, false);
  if (!isFrameShown) return null;
  return (
    <EventRun
      key={`${event.id} ${event.updatedAt}`}
      event={event}
      isFocused={isFocused}
      exactCount={exactCount}
      onCountExactly={() => setIsCountRequested(true)}
      onOpenWhatIf={() => {
        setIsCountRequested(true);
        onOpenWhatIf();
      }}
    />
  );
}

interface EventRunProps extends EventResultsProps {
  exactCount: ExactCount;
  onCountExactly: () => void;
}

function EventRun({ event, isFocused, exactCount, onCountExactly, onOpenWhatIf }: EventRunProps) {
  const { pool, condition } = event;
  const simulationStore = useSimulationStore(event, isFocused);
  const simulation = useStore(simulationStore, ({ run }) =>
    run.status === "done" ? run.result : undefined,
  );
  const totalsData = useTotalsData(event, exactCount.status, simulation);
  const totalsSelection = useTotalsSelection(event);
  useRecordResult(event, simulation, exactCount.odds);

  function renderView(view: ResultView) {
    if (!totalsData) return <LoadingCard />;
    const { outcomeCounts } = totalsData;
    switch (view) {
      case "totals":
        return <TotalsView pool={pool} data={totalsData} selection={totalsSelection} />;
      case "grid":
        return <GridView pool={pool} condition={condition} outcomeCounts={outcomeCounts} />;
      case "outcomes":
        return (
          <OutcomesView
            pool={pool}
            condition={condition}
            outcomeCounts={outcomeCounts}
            selectedTotals={totalsSelection.selectedBin}
          />
        );
      case "firstSuccess":
        return <FirstSuccessView exactOdds={exactCount.odds} simulation={simulation} />;
    }
  }

  return (
    <ResultsLayout
      renderView={renderView}
      summary={
        <SummaryCard
          event={event}
          exactCount={exactCount}
          simulationStore={simulationStore}
          onCountExactly={onCountExactly}
          onOpenWhatIf={onOpenWhatIf}
        />
      }
    />
  );
}
