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
  isFirst: boolean;
  isLast: boolean;
  onStep: (direction: -1 | 1) => void;
}

/** States a chart's selection as text, between buttons that step through the chart. */
export function ChartReadout({
  itemName,
  title,
  details,
  isFirst,
  isLast,
  onStep,
}: ChartReadoutProps) {
  useAnnouncement(title);
  return (
    <Card padding="sm">
      <Row>
        <IconButton
          icon="chevron-back"
          label={`Previous ${itemName}`}
          disabled={isFirst}
          onPress={() => onStep(-1)}
        />
        <Column fill accessible aria-live="polite">
          <Text variant="bodyStrong" align="center">
            {title}
          </Text>
          {details.map((detail, index) => (
            <Caption key={index} align="center">
              {detail}
            </Caption>
          ))}
        </Column>
        <IconButton
          icon="chevron-forward"
          label={`Next ${itemName}`}
          disabled={isLast}
          onPress={() => onStep(1)}
        />
      </Row>
    </Card>
  );
}
