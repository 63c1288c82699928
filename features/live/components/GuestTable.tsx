import type { ReactNode } from "react";

import { useToast } from "@/components";
import type { RollCommand } from "@/domain/boards";
import { DiceTray, RollDock, useShowRefusal } from "@/features/boards";
import { useServices } from "@/services";

import { useLive } from "../hooks/useLive";
import { describeInterruption } from "../logic/sessionText";

/** The host's board, on which each roll is a request. `children` go between the dice and the dock. */
export function GuestTable({ children }: { children: ReactNode }) {
  const { haptics } = useServices();
  const board = useLive((state) => state.session.board);
  const interruption = useLive((state) => describeInterruption(state.session));
  const requestRoll = useLive((state) => state.requestRoll);
  const showRefusal = useShowRefusal();
  const showToast = useToast();
  const dice = board?.dice ?? [];

  function rollDice(command: RollCommand): void {
    if (interruption) return showToast(interruption);
    const refusal = requestRoll(command);
    if (refusal) showRefusal(refusal);
    else haptics.playFeedback("roll");
  }

  return (
    <>
      <DiceTray
        dice={dice}
        thrownDieIds={board?.thrownDieIds ?? null}
        onPressDie={(die) => rollDice({ type: "rollDice", dieIds: [die.id] })}
      />
      {children}
      <RollDock dice={dice} isDisabled={!board || interruption !== null} onRoll={rollDice} />
    </>
  );
}
