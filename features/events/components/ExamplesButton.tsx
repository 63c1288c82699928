import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button, Caption, Column, Sheet, Text, Touchable, useSurfaceStyles } from "@/components";
import { DieFace } from "@/components/dice";
import { describeCondition } from "@/core/conditions";
import { formatPool } from "@/core/dice";
import { EXAMPLE_EVENTS, type EventDefinition } from "@/domain/events";
import { RADIUS, SPACING } from "@/theme";

const TITLE = "Start from an example";

export function ExamplesButton({ onSelect }: { onSelect: (example: EventDefinition) => void }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectExample(example: EventDefinition) {
    setIsSheetOpen(false);
    onSelect(example);
  }

  return (
    <>
      <Button icon="sparkles-outline" label={TITLE} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet overline="Well-known rolls" title={TITLE} onClose={() => setIsSheetOpen(false)}>
          <Column gap="sm">
            {EXAMPLE_EVENTS.map((example) => (
              <ExampleCard
                key={example.name}
                example={example}
                onPress={() => selectExample(example)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

function ExampleCard({ example, onPress }: { example: EventDefinition; onPress: () => void }) {
  const surfaces = useSurfaceStyles();
  const summary = `${formatPool(example.pool)} · ${describeCondition(example.condition)}`;
  return (
    <Touchable
      aria-label={example.name}
      accessibilityHint={summary}
      style={[surfaces.card, styles.card]}
      onPress={onPress}
    >
      {example.pool.map(({ sides }) => (
        <DieFace key={sides} sides={sides} value={sides} size={40} />
      ))}
      <Column fill>
        <Text variant="bodyStrong">{example.name}</Text>
        <Caption>{summary}</Caption>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
});
