import { CONDITION_KIND_NAMES } from "@/core/conditions";

import { createClauseDraft, parseConditionDraft } from "./conditionDraft";
import { createDraft, parseDraft } from "./eventDraft";
import { addDie } from "./poolDraft";
import { createDefaultEvent, EXAMPLE_EVENTS } from "../examples";

const DRAFT = createDraft(createDefaultEvent("Strike"));

test.each(EXAMPLE_EVENTS)("the draft of $name parses to the same event", (definition) => {
  expect(parseDraft(createDraft(definition))).toEqual({ definition });
});

test("valid counts that add up to 201 dice make the pool invalid", () => {
  const pool = [...DRAFT.pool, { sides: 8, countText: "199" }];
  expect(parseDraft({ ...DRAFT, pool })).toEqual({ invalidField: "pool" });
});

test("an invalid count is not dropped from the pool", () => {
  const pool = [...DRAFT.pool, { sides: 8, countText: "" }];
  expect(parseDraft({ ...DRAFT, pool })).toEqual({ invalidField: "pool" });
});

test("a reversed range is not dropped from the condition", () => {
  const clause = { kind: "totalBetween", valueTexts: ["9", "7"], isNegated: false };
  const condition = { operator: "or", clauses: [...DRAFT.condition.clauses, clause] };
  expect(parseDraft({ ...DRAFT, condition })).toEqual({ invalidField: "condition" });
});

test("added dice join their type, and the types stay in ascending order", () => {
  expect([20, 6, 4].reduce(addDie, DRAFT.pool)).toEqual([
    { sides: 4, countText: "1" },
    { sides: 6, countText: "3" },
    { sides: 20, countText: "1" },
  ]);
});

describe("createClauseDraft", () => {
  test.each([
    { sides: 2, count: 1 },
    { sides: 100, count: 200 },
  ])("gives every kind valid values for %j", (entry) => {
    const clauses = CONDITION_KIND_NAMES.map((kind) => createClauseDraft(kind, [entry]));
    expect(parseConditionDraft({ operator: "and", clauses })).not.toBeNull();
  });

  test("starts a total at the mean of the pool", () => {
    expect(createClauseDraft("totalLte", [{ sides: 20, count: 10 }]).valueTexts).toEqual(["105"]);
  });

  test("keeps the negation and the shared fields of the replaced clause", () => {
    const replacedClause = { kind: "totalGte", valueTexts: ["16"], isNegated: true };
    expect(createClauseDraft("highestGte", null, replacedClause)).toEqual({
      kind: "highestGte",
      valueTexts: ["1", "16"],
      isNegated: true,
    });
  });
});
