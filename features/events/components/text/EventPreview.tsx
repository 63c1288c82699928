import { Caption, Card, Label, Text } from "@/components";
import { describeCondition } from "@/core/conditions";
import type { EventDefinition } from "@/domain/events";

import { describePoolAndTrials } from "../../logic/eventSummary";

export function EventPreview({ event }: { event: EventDefinition }) {
  return (
    <Card gap="xs">
      <Label color="success">Reads as</Label>
      <Text variant="heading">{event.name}</Text>
      <Caption>{describePoolAndTrials(event)}</Caption>
      <Text>{describeCondition(event.condition)}</Text>
    </Card>
  );
}
