import { View } from "react-native";

import { createThemedStyles, RADIUS, SPACING } from "@/theme";

import { Chip } from "./Chip";
import type { OptionGroupProps } from "./ChipGroup";

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
  const styles = useStyles();
  // Four labels fit a small phone only if each segment is as wide as its text.
  const flexBasis = options.length < 4 ? 0 : "auto";
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          disabled={option.isDisabled}
          onPress={() => onChange(option.value)}
          style={[styles.segment, { flexBasis }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    padding: SPACING.xxs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.xs,
    backgroundColor: "transparent",
  },
}));
