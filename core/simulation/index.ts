export { simulateEvent } from "./simulateEvent";
export type { SimulationProgress, SimulationQuery, SimulationResult } from "./types";
