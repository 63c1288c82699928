import { Caption, Card, Column, Label, Row, Text } from "@/components";
import { formatQuantity } from "@/core/format";
import { splitLines, type EventTextError } from "@/domain/events";

/** A long text that is no event at all has thousands of errors, too many to render per keystroke. */
const MAX_SHOWN_ERROR_COUNT = 50;

interface TextErrorListProps {
  text: string;
  errors: readonly EventTextError[];
}

export function TextErrorList({ text, errors }: TextErrorListProps) {
  const lines = splitLines(text);
  const hiddenCount = errors.length - MAX_SHOWN_ERROR_COUNT;
  return (
    <Card gap="md">
      <Column role="list" aria-label="Errors" aria-live="polite" gap="md">
        {errors.slice(0, MAX_SHOWN_ERROR_COUNT).map(({ line, message }, index) => (
          <Column key={index} role="listitem" accessible gap="xxs">
            {line === null ? (
              <Label color="danger">Whole text</Label>
            ) : (
              <Row>
                <Label color="danger">Line {line}</Label>
                <Caption numberOfLines={1} style={{ flex: 1 }}>
                  {lines[line - 1]}
                </Caption>
              </Row>
            )}
            <Text>{message}</Text>
          </Column>
        ))}
      </Column>
      {hiddenCount > 0 && <Caption>And {formatQuantity(hiddenCount, "more error")}</Caption>}
    </Card>
  );
}
