import { SPACING } from "@/theme";

import { Card } from "../Card";
import { Column, Row } from "../Flex";
import { IconButton } from "../IconButton";
import { Caption } from "../Label";
import { Text } from "../Text";
import { useAnnouncement } from "../useAnnouncement";

interface ChartReadoutProps {
  /** Names the step buttons, as in "Previous total". */
  itemName: string;
  title: string;
  details: readonly string[];
  index: number;
  itemCount: number;
  onSelect: (index: number) => void;
}

/** States a chart's selection as text, between buttons that step through the chart. */
export function ChartReadout({
  itemName,
  title,
  details,
  index,
  itemCount,
  onSelect,
}: ChartReadoutProps) {
  useAnnouncement(title);
  return (
    <Card style={{ padding: SPACING.sm }}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={`Previous ${itemName}`}
          disabled={index <= 0}
          onPress={() => onSelect(index - 1)}
        />
        <Column fill accessible aria-live="polite">
          <Text variant="bodyStrong" align="center">
            {title}
          </Text>
          {details.map((detail, detailIndex) => (
            <Caption key={detailIndex} align="center">
              {detail}
            </Caption>
          ))}
        </Column>
        <IconButton
          icon="chevron-forward"
          label={`Next ${itemName}`}
          disabled={index >= itemCount - 1}
          onPress={() => onSelect(index + 1)}
        />
      </Row>
    </Card>
  );
}
