import { formatInteger } from "../../format";
import type { ConditionKindDefinition } from "../types";
import { createCountField, createTotalField } from "./fields";

function defineKeptTotalKind(end: "highest" | "lowest", example: string): ConditionKindDefinition {
  return {
    title: `Keep the ${end}`,
    example,
    fields: [createCountField("Dice kept", 1), createTotalField("Total", 5)],
    describeClause([keptCount, total = 0], isNegated) {
      const subject =
        keptCount === 1 ? `the ${end} die is` : `the ${keptCount} ${end} dice add up to`;
      return `${subject} ${isNegated ? "less than" : "at least"} ${formatInteger(total)}`;
    },
    createTest:
      ([keptCount, total = 0]) =>
      ({ faces }) =>
        [...faces]
          .sort((left, right) => (end === "lowest" ? left - right : right - left))
          .slice(0, keptCount)
          .reduce((sum, face) => sum + face, 0) >= total,
  };
}

export const highestGte = defineKeptTotalKind("highest", "The best 3 of 4×D6 make 16 or more");
export const lowestGte = defineKeptTotalKind("lowest", "The worse of 2×D20 is 11 or more");
