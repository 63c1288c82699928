export type RollStackParams = {
  Boards: undefined;
  Board: { boardId: string };
};

export const ROLL_STACK_PATHS: Record<keyof RollStackParams, string> = {
  Boards: "",
  Board: "boards/:boardId",
};
