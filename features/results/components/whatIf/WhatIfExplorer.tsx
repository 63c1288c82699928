import { useMemo, useState } from "react";

import { ChipGroup } from "@/components";
import type { SimEvent } from "@/domain/events";
import { useEvents } from "@/features/events";

import { ParameterChart } from "./ParameterChart";
import { listWhatIfParameters } from "../../logic/whatIfParameters";

interface WhatIfExplorerProps {
  event: SimEvent;
  onApplied: () => void;
}

export function WhatIfExplorer({ event, onApplied }: WhatIfExplorerProps) {
  const { id, name, pool, condition, trials, updatedAt } = event;
  const saveEvent = useEvents((state) => state.saveEvent);
  const parameters = useMemo(
    () => listWhatIfParameters({ name, pool, condition, trials }),
    [name, pool, condition, trials],
  );
  const [parameterIndex, setParameterIndex] = useState(0);
  const parameter = parameters[parameterIndex];
  const options = parameters.map(({ label, currentValue }, index) => ({
    value: index,
    label: `${label}: ${currentValue}`,
  }));

  return (
    <>
      <ChipGroup
        isScrollable
        label="Number to vary"
        options={options}
        value={parameterIndex}
        onChange={setParameterIndex}
      />
      {parameter && (
        <ParameterChart
          key={`${parameterIndex} ${updatedAt}`}
          parameter={parameter}
          onApply={(definition) => {
            saveEvent(definition, id);
            onApplied();
          }}
        />
      )}
    </>
  );
}
