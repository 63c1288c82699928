import { formatInteger } from "../../format";
import type { IntegerRange } from "../../integerRange";
import type { ConditionKindDefinition } from "../types";
import { getRangeVerdict } from "../verdict";
import { createTotalField } from "./fields";

function defineTotalRule(
  comparison: string,
  getRange: (...values: number[]) => IntegerRange,
): Omit<ConditionKindDefinition, "title" | "example" | "fields"> {
  return {
    describeClause: (values, isNegated) =>
      `total is ${isNegated ? "not " : ""}${comparison} ${values.map(formatInteger).join(" and ")}`,
    getTotalRange: (values) => getRange(...values),
    createTest(values) {
      const { min, max } = getRange(...values);
      return ({ total }) => total >= min && total <= max;
    },
    createAutomaton(values) {
      const range = getRange(...values);
      return {
        initialState: 0,
        holdsForLargeCounts: range.max === Infinity,
        isBoundary: () => true,
        readFace(previousTotal, face, count, { minTotal, maxTotal }) {
          const total = previousTotal + face * count;
          return getRangeVerdict(total + minTotal, total + maxTotal, range) ?? total;
        },
      };
    },
  };
}

export const totalGte: ConditionKindDefinition = {
  title: "Total is at least",
  example: "15 or more on a D20",
  fields: [createTotalField("Total", 7)],
  ...defineTotalRule("at least", (min) => ({ min, max: Infinity })),
};

export const totalLte: ConditionKindDefinition = {
  title: "Total is at most",
  example: "45 or less on a D100",
  fields: [createTotalField("Total", 7)],
  ...defineTotalRule("at most", (max) => ({ min: 0, max })),
};

export const totalEq: ConditionKindDefinition = {
  title: "Total is exactly",
  example: "Exactly 7 on 2×D6",
  fields: [createTotalField("Total", 7)],
  ...defineTotalRule("exactly", (total) => ({ min: total, max: total })),
};

export const totalBetween: ConditionKindDefinition = {
  title: "Total is between",
  example: "A partial success: 7 to 9 on 2×D6",
  fields: [createTotalField("Lowest total", 7), createTotalField("Highest total", 9)],
  getValuesError: ([min = 0, max = 0]) =>
    min <= max ? null : `Highest total must be at least the lowest total, ${formatInteger(min)}`,
  ...defineTotalRule("between", (min, max) => ({ min, max })),
};
