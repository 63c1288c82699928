import { formatPool } from "@/core/dice";
import { formatDieCount } from "@/core/format";

import type { SnapshotAction } from "./snapshot";

function describeAffectedDice({ dieCount, sides }: SnapshotAction): string {
  if (sides === undefined) return formatDieCount(dieCount);
  return dieCount === 1 ? `D${sides}` : formatPool([{ sides, count: dieCount }]);
}

/** Returns the title of a step as players read it, such as "Roll all" or "Edit D6, 4 to 3". */
export function describeAction(action: SnapshotAction): string {
  const dice = describeAffectedDice(action);
  switch (action.kind) {
    case "create":
      return "Create board";
    case "clear":
      return "Clear board";
    case "rollAll":
      return "Roll all";
    case "rollSort":
      return "Roll & sort";
    case "sort":
      return "Sort";
    case "rollNext":
      return `Roll next, ${dice}`;
    case "rollDice":
      return `Roll ${dice}`;
    case "add":
      return `Add ${dice}`;
    case "remove":
      return `Remove ${dice}`;
    case "freeze":
      return `Freeze ${dice}`;
    case "unfreeze":
      return `Unfreeze ${dice}`;
    case "edit": {
      const [previousValue, newValue] = action.change ?? [];
      return `Edit ${dice}${previousValue ? `, ${previousValue}` : ""} to ${newValue}`;
    }
  }
}
