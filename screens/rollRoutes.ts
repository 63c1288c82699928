export type RollStackParams = {
  Boards: undefined;
  Board: { boardId: string };
  History: { boardId: string };
  /** With a `boardId`, the screen offers to host that board. */
  Live: { boardId?: string } | undefined;
  Settings: undefined;
};

export const ROLL_STACK_PATHS: Record<keyof RollStackParams, string> = {
  Boards: "",
  Board: "boards/:boardId",
  History: "boards/:boardId/history",
  Live: "live",
  Settings: "settings",
};
