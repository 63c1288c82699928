import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button, Caption, Column, Label, Row, SegmentedControl } from "@/components";
import { formatDieCount } from "@/core/format";
import {
  filterDiceByFace,
  getCommonSides,
  tallyFaces,
  type BoardCommand,
  type Die,
  type FaceComparison,
} from "@/domain/boards";
import { SPACING } from "@/theme";

import { FaceTiles } from "./FaceTiles";

interface FaceTallyProps {
  dice: readonly Die[];
  onCommand: (command: BoardCommand) => void;
}

/** Counts the dice by face, and acts on those at, or at and below, a face in one step. */
export function FaceTally({ dice, onCommand }: FaceTallyProps) {
  const [chosenFace, setChosenFace] = useState<number>();
  const [comparison, setComparison] = useState<FaceComparison>("equal");
  const faceCounts = tallyFaces(dice);
  const face = (faceCounts.find((entry) => entry.face === chosenFace) ?? faceCounts[0])?.face;
  if (face === undefined) return <Caption>Roll some dice to see them counted by face.</Caption>;

  const selectedDice = filterDiceByFace(dice, comparison, face);
  const dieIds = selectedDice.map((die) => die.id);
  const frozenCount = selectedDice.filter((die) => die.isFrozen).length;
  const areAllFrozen = frozenCount === selectedDice.length;
  const frozenNote = frozenCount > 0 ? `, ${frozenCount} frozen` : "";

  return (
    <>
      <Row justify="space-between">
        <Label>By face</Label>
        <Column aria-live="polite">
          <Caption>{`${formatDieCount(dieIds.length)} selected${frozenNote}`}</Caption>
        </Column>
      </Row>
      <FaceTiles
        faceCounts={faceCounts}
        sides={getCommonSides(dice)}
        selectedFace={face}
        minIncludedFace={comparison === "equal" ? face : 1}
        onSelectFace={setChosenFace}
      />
      <SegmentedControl<FaceComparison>
        label="Dice to select"
        options={[
          { value: "equal", label: `Only ${face}s` },
          { value: "atMost", label: `${face} and below` },
        ]}
        value={comparison}
        onChange={setComparison}
      />
      <Row wrap gap="xs">
        <Button
          icon="refresh"
          label="Reroll"
          disabled={areAllFrozen}
          style={styles.action}
          onPress={() => onCommand({ type: "rollDice", dieIds })}
        />
        <Button
          icon="snow"
          label={areAllFrozen ? "Unfreeze" : "Freeze"}
          style={styles.action}
          onPress={() => onCommand({ type: areAllFrozen ? "unfreeze" : "freeze", dieIds })}
        />
        <Button
          icon="close"
          label="Remove"
          style={styles.action}
          onPress={() => onCommand({ type: "remove", dieIds })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
