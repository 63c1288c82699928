import { Column, Label, Text, useAnnouncement } from "@/components";
import { getShownTotal, type Die } from "@/domain/boards";

import { formatTotal } from "../../logic/diceText";

/** Names a button that shows the total and opens the tally. */
export function getTotalButtonProps(dice: readonly Die[]) {
  return { "aria-label": `Total ${formatTotal(dice)}`, accessibilityHint: "Opens the tally" };
}

interface TotalFigureProps {
  dice: readonly Die[];
  variant: "hero" | "figure" | "figureSmall";
}

export function TotalFigure({ dice, variant }: TotalFigureProps) {
  const total = getShownTotal(dice);
  useAnnouncement(total === null ? undefined : `Total ${total}`, dice);
  return (
    <Column aria-live="polite" aria-atomic align={variant === "hero" ? "flex-start" : "center"}>
      <Label>Total</Label>
      <Text testID="board-total" variant={variant} color="accent">
        {formatTotal(dice)}
      </Text>
    </Column>
  );
}
