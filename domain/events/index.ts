export * from "./draft";
export * from "./event";
export { formatConditionText } from "./text/conditionText";
export * from "./text/eventFile";
export * from "./text/eventText";
export { splitLines, type EventTextError } from "./text/keyedLines";
export { formatPoolText } from "./text/poolText";
export * from "./validation";
