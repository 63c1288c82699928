import { StyleSheet } from "react-native";

import { Column, FieldError, Input, Label, useSurfaceStyles } from "@/components";
import { getNameError } from "@/domain/names";
import { SPACING } from "@/theme";

interface NameCardProps {
  name: string;
  onChange: (name: string) => void;
}

/** The input is the whole card, and the label lies over its top padding. */
export function NameCard({ name, onChange }: NameCardProps) {
  const surfaces = useSurfaceStyles();
  const error = getNameError(name);
  return (
    <Column gap="xs">
      <Input
        label="Name"
        value={name}
        isInvalid={error !== null}
        returnKeyType="done"
        selectTextOnFocus
        style={[surfaces.card, styles.input]}
        onChangeText={onChange}
      />
      <Label aria-hidden style={styles.label}>
        Name
      </Label>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: SPACING.lg, paddingTop: 32, paddingBottom: SPACING.md },
  label: { position: "absolute", top: SPACING.md, left: SPACING.lg + 1, pointerEvents: "none" },
});
