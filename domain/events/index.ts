export * from "./draft";
export * from "./event";
