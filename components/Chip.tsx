import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

import { useSurfaceStyles } from "./surfaceStyles";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends TouchableProps {
  label: string;
  isSelected: boolean;
}

/** A radio button by default. Pass `role="switch"` for a chip that toggles by itself. */
export function Chip({ label, isSelected, style, ...props }: ChipProps) {
  const surfaces = useSurfaceStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      {...props}
      style={[surfaces.control, styles.chip, style, isSelected && surfaces.selected]}
    >
      <Text
        variant="captionStrong"
        color={isSelected ? "accent" : "textSecondary"}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: "100%", paddingHorizontal: SPACING.md, borderColor: "transparent" },
  label: { flexShrink: 1, minWidth: 0 },
});
