export * from "./automaton";
export * from "./condition";
export * from "./kinds";
export { createRollTally } from "./rollTally";
export * from "./rollTest";
export type { ConditionField, FaceAutomaton, MatchRule, RemainingDice } from "./types";
