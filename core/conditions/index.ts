export * from "./condition";
export * from "./kinds";
export type { ConditionField } from "./types";
