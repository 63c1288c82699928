export * from "./applyCommand";
export * from "./board";
export type * from "./commandTypes";
export * from "./describeAction";
export * from "./die";
export { ADD_COUNT_RANGE } from "./editCommands";
export * from "./history";
export * from "./rollRecord";
export * from "./snapshot";
