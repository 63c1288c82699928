export * from "./condition";
export * from "./kinds";
export * from "./rollTest";
export type { ConditionField } from "./types";
