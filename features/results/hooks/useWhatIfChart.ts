import { range } from "d3-array";
import { useMemo, useState } from "react";

import type { ZoomControls } from "@/components/charts";
import { roundUpStep } from "@/core/bins";
import { centerRange, clampToRange, getRangeSize } from "@/core/integerRange";

import type { WhatIfParameter } from "../logic/whatIfParameters";

const MAX_POINT_COUNT = 30;

/** Holds the charted values of a parameter, `step` apart around `anchor`, and the selected one. */
export function useWhatIfChart({ currentValue, domain, initialSpan = 1 }: WhatIfParameter) {
  const [selectedValue, setSelectedValue] = useState(currentValue);
  const [{ anchor, step }, setSampling] = useState({
    anchor: currentValue,
    step: roundUpStep(initialSpan / MAX_POINT_COUNT),
  });

  const values = useMemo(() => {
    const allOffsets = {
      min: Math.ceil((domain.min - anchor) / step),
      max: Math.floor((domain.max - anchor) / step),
    };
    const { min, max } = centerRange(0, MAX_POINT_COUNT, allOffsets);
    return range(min, max + 1).map((offset) => anchor + offset * step);
  }, [domain, anchor, step]);

  function selectValue(value: number) {
    setSelectedValue(value);
    if (!values.includes(value)) setSampling({ anchor: value, step });
  }

  const zoom: ZoomControls = {
    canZoomIn: step > 1,
    canZoomOut: step * MAX_POINT_COUNT < getRangeSize(domain),
    zoomIn: () => setSampling({ anchor: selectedValue, step: roundUpStep(step / 5) }),
    zoomOut: () => setSampling({ anchor: selectedValue, step: roundUpStep(step * 2) }),
  };

  return {
    values,
    selectedValue,
    selectValue,
    stepSelection: (direction: -1 | 1) =>
      selectValue(clampToRange(selectedValue + direction * step, domain)),
    zoom,
  };
}
