import { ascending } from "d3-array";

import { createRollTest, type Condition } from "@/core/conditions";
import type { CountQuery } from "@/core/counting";
import { createPoolFromDice } from "@/core/dice";
import type { Die } from "@/domain/boards";

function listValues(dice: readonly Die[]): number[] {
  return dice.flatMap((die) => die.value ?? []);
}

/** Returns the query for the next Roll all. Rolling and sorting do not change it. */
export function createNextRollQuery(dice: readonly Die[], condition: Condition): CountQuery {
  return {
    pool: createPoolFromDice(dice.filter((die) => !die.isFrozen)),
    heldValues: listValues(dice.filter((die) => die.isFrozen)).sort(ascending),
    condition,
  };
}

/** Returns whether the dice meet `condition`, or null while any of them has no value. */
export function testBoardDice(dice: readonly Die[], condition: Condition): boolean | null {
  const values = listValues(dice);
  return values.length > 0 && values.length === dice.length
    ? createRollTest(condition)(values)
    : null;
}
