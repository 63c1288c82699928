import { StyleSheet } from "react-native";

import { Caption, Row, Sheet, Text, Touchable, useSurfaceStyles } from "@/components";
import { CONDITION_KIND_NAMES, CONDITION_KINDS, type ConditionKind } from "@/core/conditions";
import { RADIUS, SPACING } from "@/theme";

interface ConditionKindSheetProps {
  /** Undefined for a new clause. */
  selectedKind: ConditionKind | undefined;
  onSelect: (kind: ConditionKind) => void;
  onClose: () => void;
}

export function ConditionKindSheet({ selectedKind, onSelect, onClose }: ConditionKindSheetProps) {
  const surfaces = useSurfaceStyles();

  function handleKindPress(kind: ConditionKind) {
    onClose();
    if (kind !== selectedKind) onSelect(kind);
  }

  return (
    <Sheet overline="Succeeds when" title="Choose a condition" onClose={onClose}>
      <Row wrap align="stretch" role="radiogroup" aria-label="Condition">
        {CONDITION_KIND_NAMES.map((kind) => {
          const { title, example } = CONDITION_KINDS[kind];
          const isSelected = kind === selectedKind;
          return (
            <Touchable
              key={kind}
              role="radio"
              aria-label={title}
              aria-checked={isSelected}
              accessibilityHint={example}
              style={[surfaces.card, styles.card, isSelected && surfaces.selected]}
              onPress={() => handleKindPress(kind)}
            >
              <Text variant="bodyStrong" color={isSelected ? "accent" : "text"}>
                {title}
              </Text>
              <Caption>{example}</Caption>
            </Touchable>
          );
        })}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: "45%",
    gap: SPACING.xxs,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
});
