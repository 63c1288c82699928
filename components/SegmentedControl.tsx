import { View } from "react-native";

import { createThemedStyles, RADIUS, SPACING } from "@/theme";

import { OptionChips, type OptionGroupProps } from "./OptionChips";

export function SegmentedControl<Value>({ label, ...optionProps }: OptionGroupProps<Value>) {
  const styles = useStyles();
  // Four labels fit a small phone only if each segment is as wide as its text.
  const flexBasis = optionProps.options.length < 4 ? 0 : "auto";
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <OptionChips {...optionProps} chipStyle={[styles.segment, { flexBasis }]} />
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
