import type { Die } from "@/domain/boards";

import type { DieAction } from "../../logic/dieActions";

export interface DieHandlers {
  onPressDie: (die: Die) => void;
  /** Without this, the dice can only be tapped. */
  onDieAction?: (die: Die, action: DieAction) => void;
}

export interface DiceTrayProps extends DieHandlers {
  dice: readonly Die[];
  /** Each new set starts the tumble animation of its dice. */
  thrownDieIds: ReadonlySet<number> | null;
  /** With this, an Add die tile follows the dice. */
  onAddDie?: () => void;
}
