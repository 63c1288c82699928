import * as fc from "fast-check";

import { DIE_SIDES } from "@/core/dice";
import { RandomSource } from "@/core/random";
import { FaultyStorage } from "@/dev/standIns/faultyStorage";
import { createSeededBytes } from "@/dev/standIns/seededBytes";
import { getDice } from "@/domain/boards";
import { HistoryModel } from "@/test/support/historyModel";
import { startStores } from "@/test/support/startStores";

const ROLL_TYPES = ["rollAll", "rollSort", "rollNext", "rollDice"];
const EDIT_TYPES = ["add", "edit", "freeze", "unfreeze", "remove"];

function createStepArbitrary(maxAddCount) {
  const command = fc.record({
    type: fc.constantFrom(...ROLL_TYPES, ...EDIT_TYPES),
    dieIndexes: fc.array(fc.nat(5), { minLength: 1, maxLength: 4 }),
    sides: fc.constantFrom(...DIE_SIDES),
    count: fc.integer({ min: 1, max: maxAddCount }),
    value: fc.integer({ min: 1, max: 12 }),
  });
  return fc.oneof(
    { arbitrary: command, weight: 60 },
    { arbitrary: fc.constantFrom("undo", "redo"), weight: 30 },
    { arbitrary: fc.constant("restart"), weight: 2 },
  );
}

class RecordingRandomSource extends RandomSource {
  rolledValues = [];

  rollDie(sides) {
    this.rolledValues.push(super.rollDie(sides));
    return this.rolledValues.at(-1);
  }
}

/** Comparing strings is much faster than a deep comparison of 40,000 dice. */
function serializeDice(dice) {
  return dice
    .map((die) => `${die.sides}:${die.value}:${die.isFrozen}:${die.isRolledInRound}`)
    .join();
}

async function runSteps(steps) {
  const random = new RecordingRandomSource(createSeededBytes(5));
  const model = new HistoryModel();
  let app = await startStores(new FaultyStorage(), { random });
  const boardId = app.addBoard("Test board");
  const getBoard = () => app.getBoards()[boardId];

  for (const step of [...steps, "restart"]) {
    if (step === "restart") {
      app = await app.restart();
      const expectedHistory = [...model.undoStack, model.dice, ...model.redoStack];
      const history = getBoard().history.map((snapshot) => snapshot.dice);
      expect(history.map(serializeDice)).toEqual(expectedHistory.map(serializeDice));
      const records = await app.readRecords(boardId);
      expect(records.map((record) => record.total)).toEqual(model.rollTotals);
    } else if (step === "undo" || step === "redo") {
      app.moveInHistory(boardId, getBoard().historyIndex + (step === "undo" ? -1 : 1));
      model[step]();
    } else {
      const dieIds = getDice(getBoard())
        .filter((_, index) => step.dieIndexes.includes(index))
        .map((die) => die.id);
      app.runCommand(boardId, { ...step, dieIds, dieId: dieIds[0] });
      model.runCommand(step, random.rolledValues.splice(0));
    }
    expect(serializeDice(getDice(getBoard()))).toBe(serializeDice(model.dice));
    expect(getBoard().historyIndex).toBe(model.undoStack.length);
  }
  // The run was long enough to drop snapshots.
  expect(getBoard().history[0].seq).toBeGreaterThan(0);
}

test.each([
  ["a board that is often empty or all frozen", 1],
  ["a board that reaches the die limit", 50],
])("3,000 commands, undos and restarts agree with a naive model on %s", async (_, maxAddCount) => {
  const steps = fc.array(createStepArbitrary(maxAddCount), { minLength: 750, maxLength: 750 });
  await fc.assert(fc.asyncProperty(steps, runSteps), {
    seed: 3,
    numRuns: 4,
    unbiased: true,
    endOnFailure: true,
  });
});
