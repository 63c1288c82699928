import type { ConditionKindDefinition } from "../types";
import { allEqual } from "./allEqual";
import { atLeastKEqual, atLeastKFace, containsFace, exactlyKFace } from "./faceCount";
import { highestGte, lowestGte } from "./keptTotal";
import { ofAKind } from "./ofAKind";
import { straight } from "./straight";
import { totalBetween, totalEq, totalGte, totalLte } from "./total";

const DEFINITIONS = {
  totalGte,
  totalLte,
  totalEq,
  atLeastKFace,
  allEqual,
  containsFace,
  totalBetween,
  exactlyKFace,
  atLeastKEqual,
  ofAKind,
  straight,
  highestGte,
  lowestGte,
};

export type ConditionKind = keyof typeof DEFINITIONS;

export const CONDITION_KINDS: Record<ConditionKind, ConditionKindDefinition> = DEFINITIONS;

/** In the order that the editor offers them. */
export const CONDITION_KIND_NAMES = Object.keys(CONDITION_KINDS) as ConditionKind[];
