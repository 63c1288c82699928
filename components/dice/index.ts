export { DiceRow } from "./DiceRow";
export { DieFace } from "./DieFace";
export { DieTypeGrid } from "./DieTypeGrid";
