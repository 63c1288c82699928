export { useRequiredContext } from "./requiredContext";
export { ServicesContext, useServices } from "./ServicesContext";
export type * from "./types";
export { useTask, type TaskState } from "./useTask";
