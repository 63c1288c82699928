import { max, ticks } from "d3-array";
import { scaleLinear } from "d3-scale";

import { formatInteger } from "@/core/format";

import { createCirclePath } from "../dice/dieGeometry";

export interface Bar {
  /** The position on the x axis. Bars are evenly spaced and ascending in `x`. */
  readonly x: number;
  readonly value: number;
  /** The part of `value` that is drawn in the accent colour. */
  readonly accentValue: number;
  /** Drawn as a dot over the bar. */
  readonly markerValue?: number;
}

const MARGIN = { top: 10, right: 8, bottom: 22 };
const AXIS_CHARACTER_WIDTH = 7;
const MAX_BAR_WIDTH = 40;
/** Narrower bars touch, because sub-pixel gaps would form a moiré pattern. */
const MIN_SPACED_STEP = 4;
const Y_TICK_COUNT = 4;
/** Lets a bar just below a round value, such as 99.8%, have that value as its top tick. */
const HEADROOM = 1.04;

interface LayoutOptions {
  bars: readonly Bar[];
  width: number;
  height: number;
  referenceValue: number | undefined;
  formatValue: (value: number) => string;
}

function createBarPath(left: number, top: number, width: number, bottom: number): string {
  const radius = Math.min(3, width / 2, bottom - top);
  const right = left + width;
  return (
    `M${left} ${bottom}V${top + radius}Q${left} ${top} ${left + radius} ${top}` +
    `H${right - radius}Q${right} ${top} ${right} ${top + radius}V${bottom}Z`
  );
}

/** Computes the geometry of a bar chart. Each series is one path, whatever the bar count. */
export function layOutBarChart({
  bars,
  width,
  height,
  referenceValue,
  formatValue,
}: LayoutOptions) {
  const bottom = height - MARGIN.bottom;
  const maxValue = max(bars, (bar) => Math.max(bar.value, bar.markerValue ?? 0)) ?? 0;
  const scaleY = scaleLinear(
    [0, Math.max(maxValue, referenceValue ?? 0) * HEADROOM || 1],
    [bottom, MARGIN.top],
  );
  const yTicks = scaleY
    .ticks(Y_TICK_COUNT)
    .map((value) => ({ y: scaleY(value), label: formatValue(value) }));

  const left = ((max(yTicks, (tick) => tick.label.length) ?? 0) + 1.5) * AXIS_CHARACTER_WIDTH;
  const right = width - MARGIN.right;
  const step = (right - left) / bars.length;
  const barWidth = step < MIN_SPACED_STEP ? step : Math.min(MAX_BAR_WIDTH, step * 0.8);
  const getCenterX = (index: number) => left + (index + 0.5) * step;

  const firstX = bars[0]?.x ?? 0;
  const lastX = bars.at(-1)?.x ?? 0;
  const scaleX = scaleLinear([firstX, lastX], [getCenterX(0), getCenterX(bars.length - 1)]);
  const labelWidth = (formatInteger(lastX).length + 1.5) * AXIS_CHARACTER_WIDTH;
  const xValues =
    step >= labelWidth
      ? bars.map((bar) => bar.x)
      : ticks(firstX, lastX, Math.min(6, (right - left) / labelWidth / 1.5)).filter(
          Number.isInteger,
        );
  const xTicks = xValues.map((x) => ({
    x: Math.min(scaleX(x), width - (formatInteger(x).length * AXIS_CHARACTER_WIDTH) / 2),
    label: formatInteger(x),
  }));

  const createSeriesPath = (getValue: (bar: Bar) => number) =>
    bars
      .map((bar, index) => {
        if (getValue(bar) <= 0) return "";
        // A positive value is at least one point high, so that it differs from zero.
        const top = Math.min(scaleY(getValue(bar)), bottom - 1);
        return createBarPath(getCenterX(index) - barWidth / 2, top, barWidth, bottom);
      })
      .join("");
  const markerRadius = Math.max(1.5, Math.min(3, step / 3));

  return {
    left,
    right,
    bottom,
    barWidth,
    xTicks,
    yTicks,
    getCenterX,
    getIndexAt: (x: number) =>
      Math.max(0, Math.min(bars.length - 1, Math.floor((x - left) / step))),
    referencePath:
      referenceValue === undefined ? undefined : `M${left} ${scaleY(referenceValue)}H${right}`,
    neutralPath: createSeriesPath((bar) => (bar.value > bar.accentValue ? bar.value : 0)),
    accentPath: createSeriesPath((bar) => bar.accentValue),
    markerPath: bars
      .map(({ markerValue }, index) =>
        markerValue ? createCirclePath(getCenterX(index), scaleY(markerValue), markerRadius) : "",
      )
      .join(""),
  };
}
