export { createBoardsStore, type BoardsStore } from "./boardsStore";
export { BoardList } from "./components/BoardList";
export { BoardTable } from "./components/BoardTable";
export { CreateBoardButton } from "./components/CreateBoardButton";
export { DiceTray } from "./components/DiceTray";
export { RollDock } from "./components/RollDock";
export { TotalCard } from "./components/TotalCard";
export { useBoardCommand, useShowRefusal } from "./hooks/useBoardCommand";
export { BoardsStoreContext, useBoards, useCurrentBoard } from "./hooks/useBoards";
