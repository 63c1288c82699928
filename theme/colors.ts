import type { DieSides } from "@/core/dice";

const DARK_DIE_COLORS: Record<DieSides, string> = {
  2: "#E8C878",
  3: "#F2A968",
  4: "#F58C8C",
  6: "#F5F3EA",
  7: "#BADB75",
  8: "#88D39A",
  9: "#68D8C6",
  10: "#6CC4F5",
  11: "#8FA9FF",
  12: "#E19AEC",
  20: "#A892FF",
  40: "#F59AC4",
  100: "#C3C7D9",
};

const LIGHT_DIE_COLORS: Record<DieSides, string> = {
  2: "#946A08",
  3: "#B4570F",
  4: "#C03A3A",
  6: "#2B2536",
  7: "#5C7D12",
  8: "#227D43",
  9: "#0C7D72",
  10: "#146FAC",
  11: "#3D59C9",
  12: "#9A38AC",
  20: "#6544DB",
  40: "#B83377",
  100: "#595E74",
};

function createHeatScale(...groups: { text: string; fills: string[] }[]) {
  return groups.flatMap(({ text, fills }) => fills.map((fill) => ({ fill, text })));
}

export const DARK_COLORS = {
  backgroundTop: "#0B0E1A",
  backgroundBottom: "#060812",
  halo: "#7C5CFF",
  /** Sheets, toasts and the tab bar. */
  elevated: "#101321",
  backdrop: "rgba(0, 0, 0, 0.7)",
  card: "rgba(255, 255, 255, 0.04)",
  control: "rgba(255, 255, 255, 0.07)",
  border: "rgba(255, 255, 255, 0.09)",
  borderStrong: "rgba(255, 255, 255, 0.24)",
  text: "#F5F3EA",
  textSecondary: "#A7A8B8",
  /** Exact figures, successes and selections. */
  accent: "#E8C878",
  accentFill: "rgba(232, 200, 120, 0.13)",
  accentBorder: "rgba(232, 200, 120, 0.6)",
  accentGlow: "rgba(232, 200, 120, 0.2)",
  /** Text on a solid `accent` fill. */
  onAccent: "#171204",
  buttonStart: "#F6E1A2",
  buttonEnd: "#CBA14B",
  onButton: "#171204",
  simulated: "#A892FF",
  success: "#88D39A",
  successFill: "rgba(136, 211, 154, 0.14)",
  danger: "#EF6F91",
  dangerFill: "rgba(239, 111, 145, 0.12)",
  frozen: "#7FD0F7",
  frozenFill: "rgba(108, 196, 245, 0.12)",
  accentMark: "#E8C878",
  /** Chart marks that carry no emphasis, such as failing outcomes. */
  neutralMark: "#5C6184",
  /** Heat map cells, from no chance to the highest, each with a text colour that is legible on it. */
  heat: createHeatScale(
    { text: "#A7A8B8", fills: ["#20222F"] },
    { text: "#F5F3EA", fills: ["#322F2D", "#443E34", "#574F3C", "#6D6144"] },
    { text: "#171204", fills: ["#978556", "#B19A61", "#CCB16C", "#E8C878"] },
  ),
  dice: DARK_DIE_COLORS,
  pip: "#0B0E1A",
};

export type Colors = typeof DARK_COLORS;

export type ColorRole = Exclude<keyof Colors, "dice" | "heat">;

export const LIGHT_COLORS: Colors = {
  backgroundTop: "#F5EFE3",
  backgroundBottom: "#F1E9D9",
  halo: "#E8C878",
  elevated: "#FFF8EA",
  backdrop: "rgba(43, 32, 14, 0.5)",
  card: "#FFF8EA",
  control: "rgba(110, 78, 24, 0.08)",
  border: "rgba(110, 78, 24, 0.18)",
  borderStrong: "rgba(110, 78, 24, 0.42)",
  text: "#221C2B",
  textSecondary: "#5F5666",
  accent: "#804C03",
  accentFill: "rgba(214, 160, 48, 0.17)",
  accentBorder: "rgba(128, 76, 3, 0.65)",
  accentGlow: "rgba(160, 112, 20, 0.24)",
  onAccent: "#FFF8EA",
  buttonStart: "#F3D68A",
  buttonEnd: "#D3A241",
  onButton: "#171204",
  simulated: "#5A38D0",
  success: "#1A6636",
  successFill: "rgba(34, 125, 67, 0.12)",
  danger: "#AB1F48",
  dangerFill: "rgba(171, 31, 72, 0.08)",
  frozen: "#0F6096",
  frozenFill: "rgba(20, 111, 172, 0.1)",
  accentMark: "#A3650C",
  neutralMark: "#B0AABD",
  heat: createHeatScale(
    { text: "#5F5666", fills: ["#F1EADC"] },
    { text: "#221C2B", fills: ["#F3E0B6", "#ECD094", "#E2BC72", "#D4A553", "#C28C38"] },
    { text: "#FFF8EA", fills: ["#A3650C", "#985D08", "#8D5505"] },
  ),
  dice: LIGHT_DIE_COLORS,
  pip: "#FFF8EA",
};
