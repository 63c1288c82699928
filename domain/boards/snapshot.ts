import type { DieSides } from "@/core/dice";

import { getCommonSides, type Die } from "./die";

export const ACTION_KINDS = [
  "create",
  "add",
  "remove",
  "clear",
  "rollAll",
  "rollSort",
  "rollNext",
  "rollDice",
  "sort",
  "edit",
  "freeze",
  "unfreeze",
] as const;

/** What produced a snapshot. It is self-contained because the previous snapshot may be dropped. */
export interface SnapshotAction {
  readonly kind: (typeof ACTION_KINDS)[number];
  /** Number of dice that the action affected. */
  readonly dieCount: number;
  /** Set if all affected dice are of one type. */
  readonly sides?: DieSides;
  /** Set for an edit. */
  readonly change?: readonly [previousValue: number | null, newValue: number];
}

export interface Snapshot {
  /** One more than the `seq` of the previous snapshot in the history. */
  readonly seq: number;
  readonly at: number;
  readonly action: SnapshotAction;
  readonly dice: readonly Die[];
}

export function createAction(
  kind: SnapshotAction["kind"],
  affectedDice: readonly Die[],
): SnapshotAction {
  return { kind, dieCount: affectedDice.length, sides: getCommonSides(affectedDice) };
}
