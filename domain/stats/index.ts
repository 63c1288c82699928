export * from "./frequencySummary";
export * from "./rollTally";
