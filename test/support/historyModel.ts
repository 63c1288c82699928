/** A naive model of one board that shares no code with the app: two stacks of deep copies. */
export class HistoryModel {
  undoStack = [];
  dice = [];
  redoStack = [];
  rollTotals = [];

  /** `rolledValues` are the random values that the app drew for this command. */
  runCommand(command, rolledValues) {
    let dice = this.dice.map((die) => ({ ...die }));
    const selectedDice = dice.filter((_, index) => command.dieIndexes.includes(index));
    const thrownDice = this.selectThrownDice(command.type, dice, selectedDice);
    for (const die of thrownDice) {
      Object.assign(die, { value: rolledValues.shift(), isRolledInRound: true });
    }

    let isChanged = thrownDice.length > 0;
    switch (command.type) {
      case "rollSort":
        dice.sort((a, b) => a.value * 1000 + a.sides - (b.value * 1000 + b.sides));
        break;
      case "add": {
        const die = { sides: command.sides, value: null, isFrozen: false, isRolledInRound: false };
        if (dice.length + command.count <= 200) dice.push(...Array(command.count).fill(die));
        break;
      }
      case "edit":
        if (command.value <= selectedDice[0]?.sides) selectedDice[0].value = command.value;
        break;
      case "freeze":
        for (const die of selectedDice) die.isFrozen = die.value !== null;
        break;
      case "unfreeze":
        for (const die of selectedDice) die.isFrozen = false;
        break;
      case "remove":
        dice = dice.filter((die) => !selectedDice.includes(die));
    }
    isChanged ||= JSON.stringify(dice) !== JSON.stringify(this.dice);
    if (!isChanged) return;

    if (["rollAll", "rollSort"].includes(command.type)) this.resetRound(dice);
    if (thrownDice.length > 0) this.rollTotals.push(dice.reduce((sum, die) => sum + die.value, 0));
    this.undoStack.push(this.dice);
    if (this.undoStack.length === 200) this.undoStack.shift();
    this.dice = dice;
    this.redoStack = [];
  }

  undo() {
    if (this.undoStack.length === 0) return;
    this.redoStack.unshift(this.dice);
    this.dice = this.undoStack.pop();
  }

  redo() {
    if (this.redoStack.length === 0) return;
    this.undoStack.push(this.dice);
    this.dice = this.redoStack.shift();
  }

  selectThrownDice(type, dice, selectedDice) {
    const unfrozenDice = dice.filter((die) => !die.isFrozen);
    if (type === "rollAll" || type === "rollSort") return unfrozenDice;
    if (type !== "rollNext" && type !== "rollDice") return [];
    if ((type === "rollDice" ? selectedDice : dice).every((die) => die.isFrozen)) return [];
    if (unfrozenDice.every((die) => die.isRolledInRound)) this.resetRound(dice);
    if (type === "rollDice") return selectedDice.filter((die) => !die.isFrozen);
    return unfrozenDice.filter((die) => !die.isRolledInRound).slice(0, 1);
  }

  resetRound(dice) {
    for (const die of dice) die.isRolledInRound = false;
  }
}
