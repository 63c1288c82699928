export { BarChart } from "./BarChart";
export { createChanceScale, getMaxExponent } from "./chanceScale";
export { ChartLegend, type LegendItem } from "./ChartLegend";
export { ChartReadout } from "./ChartReadout";
export { FigureCard } from "./FigureCard";
export { HeatGrid } from "./HeatGrid";
export type { GridPosition, GridViewport, HeatCells } from "./heatGridLayout";
export { HeatLegend } from "./HeatLegend";
export { ZoomButtons, type ZoomControls } from "./ZoomButtons";
