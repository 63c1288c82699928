import { ListCard, Text } from "@/components";
import { describeCondition } from "@/core/conditions";
import type { SimEvent } from "@/domain/events";

import { describeLastResult, describePoolAndTrials } from "../logic/eventSummary";

const FIGURE_COLORS = {
  Exact: "accent",
  Simulated: "simulated",
  "Not run": "textSecondary",
} as const;

interface EventCardProps {
  event: SimEvent;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function EventCard({ event, onPress, onOpenMenu }: EventCardProps) {
  const { figure, label } = describeLastResult(event.lastResult);
  return (
    <ListCard
      title={event.name}
      subtitle={describePoolAndTrials(event)}
      figure={figure}
      figureLabel={label}
      figureColor={FIGURE_COLORS[label]}
      onPress={onPress}
      onOpenMenu={onOpenMenu}
    >
      <Text style={{ flex: 1 }}>{describeCondition(event.condition)}</Text>
    </ListCard>
  );
}
