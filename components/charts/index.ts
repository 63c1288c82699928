export { BarChart } from "./BarChart";
export type { Bar } from "./barChartLayout";
export { ChartLegend, type LegendItem } from "./ChartLegend";
export { ChartReadout } from "./ChartReadout";
