export * from "./favourable";
export * from "./totals";
