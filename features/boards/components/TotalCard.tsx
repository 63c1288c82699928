import { Card, Label, Text, useAnnouncement } from "@/components";
import { formatInteger } from "@/core/format";
import { getShownTotal, type Die } from "@/domain/boards";

export function TotalCard({ dice }: { dice: readonly Die[] }) {
  const total = getShownTotal(dice);
  useAnnouncement(total === null ? undefined : `Total ${total}`, dice);
  return (
    <Card aria-live="polite">
      <Label>Total</Label>
      <Text testID="board-total" variant="hero" color="accent">
        {total === null ? "–" : formatInteger(total)}
      </Text>
    </Card>
  );
}
