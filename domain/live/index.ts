export * from "./constants";
export * from "./messages";
export * from "./nickname";
export type * from "./payloads";
export * from "./sessionCode";
