import type { RandomSource } from "@/core/random";

import type { BoardCommand, CommandResult } from "./commandTypes";
import type { Die } from "./die";
import { addDice, editDieValue, removeDice, setDiceFrozen } from "./editCommands";
import { rollAllDice, rollAndSortDice, rollNextDie, rollSelectedDice } from "./rollCommands";

export function applyCommand(
  dice: readonly Die[],
  command: BoardCommand,
  random: RandomSource,
): CommandResult {
  const selectDice = (dieIds: readonly number[]) => dice.filter((die) => dieIds.includes(die.id));
  switch (command.type) {
    case "rollAll":
      return rollAllDice(dice, random);
    case "rollSort":
      return rollAndSortDice(dice, random);
    case "rollNext":
      return rollNextDie(dice, random);
    case "rollDice":
      return rollSelectedDice(dice, selectDice(command.dieIds), random);
    case "add":
      return addDice(dice, command.sides, command.count);
    case "edit":
      return editDieValue(dice, command.dieId, command.value);
    case "freeze":
    case "unfreeze":
      return setDiceFrozen(dice, selectDice(command.dieIds), command.type === "freeze");
    case "remove":
      return removeDice(dice, selectDice(command.dieIds));
  }
}
