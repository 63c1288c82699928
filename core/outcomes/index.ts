export { createCombinationList } from "./combinationList";
export { createOrderedList } from "./orderedList";
export { PAGE_SIZE, type OutcomeList, type OutcomeQuery, type OutcomeRow } from "./outcomeList";
