import { createConditionDraft, parseConditionDraft, type ConditionDraft } from "./conditionDraft";
import { createPoolDraft, parsePoolDraft, type PoolDraft } from "./poolDraft";
import { getNameError } from "../../names";
import type { EventDefinition } from "../event";
import { parseTrials } from "../validation";

/** An event in the editor. Numbers are held as typed, so that invalid input is not lost. */
export interface EventDraft {
  readonly name: string;
  readonly pool: PoolDraft;
  readonly condition: ConditionDraft;
  readonly trialsText: string;
}

type ParsedDraft =
  | { readonly definition: EventDefinition; readonly invalidField?: never }
  | { readonly definition?: never; readonly invalidField: keyof EventDefinition };

export function createDraft({ name, pool, condition, trials }: EventDefinition): EventDraft {
  return {
    name,
    pool: createPoolDraft(pool),
    condition: createConditionDraft(condition),
    trialsText: String(trials),
  };
}

/** Returns the definition, or the first invalid field in the order of the form. */
export function parseDraft(draft: EventDraft): ParsedDraft {
  if (getNameError(draft.name)) return { invalidField: "name" };
  const pool = parsePoolDraft(draft.pool);
  if (!pool) return { invalidField: "pool" };
  const condition = parseConditionDraft(draft.condition);
  if (!condition) return { invalidField: "condition" };
  const trials = parseTrials(draft.trialsText);
  if (trials === null) return { invalidField: "trials" };
  return { definition: { name: draft.name.trim(), pool, condition, trials } };
}

export function areDraftsEqual(left: EventDraft, right: EventDraft): boolean {
  return serializeDraft(left) === serializeDraft(right);
}

/** Uses arrays, so that the result does not depend on the order of object keys. */
function serializeDraft({ name, pool, condition, trialsText }: EventDraft): string {
  return JSON.stringify([
    name,
    pool.map(({ sides, countText }) => [sides, countText]),
    condition.operator,
    condition.clauses.map(({ kind, valueTexts, isNegated }) => [kind, valueTexts, isNegated]),
    trialsText,
  ]);
}
