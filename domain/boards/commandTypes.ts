import type { DieSides } from "@/core/dice";

import type { Die } from "./die";
import type { SnapshotAction } from "./snapshot";

export type RollCommand =
  | { readonly type: "rollAll" }
  | { readonly type: "rollSort" }
  | { readonly type: "rollNext" }
  | { readonly type: "rollDice"; readonly dieIds: readonly number[] };

export type BoardCommand =
  | RollCommand
  | { readonly type: "add"; readonly sides: DieSides; readonly count: number }
  | { readonly type: "edit"; readonly dieId: number; readonly value: number }
  | { readonly type: "freeze" | "unfreeze" | "remove"; readonly dieIds: readonly number[] };

export type CommandRefusal =
  "noDice" | "allFrozen" | "dieFrozen" | "notRolled" | "boardLimit" | "invalidValue" | "noChange";

export interface AppliedCommand {
  readonly status: "applied";
  readonly dice: readonly Die[];
  readonly action: SnapshotAction;
  /** Empty unless the command was a roll. */
  readonly thrownDieIds: ReadonlySet<number>;
}

export type CommandResult =
  AppliedCommand | { readonly status: "refused"; readonly refusal: CommandRefusal };

export function refuseCommand(refusal: CommandRefusal): CommandResult {
  return { status: "refused", refusal };
}
