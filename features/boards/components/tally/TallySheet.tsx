import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button, ChipGroup, Label, Row, Sheet } from "@/components";
import type { DieSides } from "@/core/dice";
import { formatDieCount, formatInteger } from "@/core/format";
import { getDice, getSubtotals, type Board, type BoardCommand } from "@/domain/boards";
import { SPACING, useScreenSize } from "@/theme";

import { FaceTally } from "./FaceTally";
import { useBoardCommand } from "../../hooks/useBoardCommand";
import { formatTotal } from "../../logic/diceText";

interface TallySheetProps {
  board: Board;
  onPinOdds: () => void;
  onClose: () => void;
}

export function TallySheet({ board, onPinOdds, onClose }: TallySheetProps) {
  const { isShort } = useScreenSize();
  const runCommand = useBoardCommand(board.id);
  const [sidesFilter, setSidesFilter] = useState<DieSides | "all">("all");
  const dice = getDice(board);
  const dieIds = dice.map((die) => die.id);
  const subtotalOptions = getSubtotals(dice).map(({ sides, total }) => ({
    value: sides,
    label: `D${sides} total ${formatInteger(total)}`,
  }));

  function closeAndRun(command: BoardCommand) {
    onClose();
    runCommand(command);
  }

  function closeAndPin() {
    onClose();
    onPinOdds();
  }

  return (
    <Sheet
      title="Tally"
      overline={`${formatDieCount(dice.length)} · total ${formatTotal(dice)}`}
      onClose={onClose}
    >
      {subtotalOptions.length > 1 && (
        <ChipGroup<DieSides | "all">
          label="Subtotals by type"
          options={[{ value: "all", label: "All types" }, ...subtotalOptions]}
          value={sidesFilter}
          isScrollable={isShort}
          onChange={setSidesFilter}
        />
      )}
      <FaceTally
        dice={dice.filter((die) => sidesFilter === "all" || die.sides === sidesFilter)}
        onCommand={closeAndRun}
      />
      <Label>Whole board</Label>
      <Row wrap>
        <Button
          label="Unfreeze all"
          disabled={!dice.some((die) => die.isFrozen)}
          style={styles.action}
          onPress={() => closeAndRun({ type: "unfreeze", dieIds })}
        />
        <Button label="Pin odds" style={styles.action} onPress={closeAndPin} />
        <Button
          variant="danger"
          label="Clear board"
          disabled={dice.length === 0}
          style={styles.action}
          onPress={() => closeAndRun({ type: "remove", dieIds })}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
