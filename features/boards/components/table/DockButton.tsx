import { StyleSheet } from "react-native";

import { Icon, Text, Touchable, useSurfaceStyles, type IconName } from "@/components";
import { RADIUS, SPACING } from "@/theme";

interface DockButtonProps {
  icon: IconName;
  label: string;
  accessibleName?: string;
  /** With this, the button is a switch. */
  isOn?: boolean;
  onPress: () => void;
}

/** A captioned icon beside Roll all. */
export function DockButton({ icon, label, accessibleName, isOn, onPress }: DockButtonProps) {
  const surfaces = useSurfaceStyles();
  const color = isOn ? "accent" : "text";
  return (
    <Touchable
      {...(isOn !== undefined && { role: "switch", "aria-checked": isOn })}
      aria-label={accessibleName ?? label}
      style={[surfaces.control, styles.button, isOn && surfaces.selected]}
      onPress={onPress}
    >
      <Icon name={icon} color={color} />
      <Text variant="tinyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "column",
    gap: 0,
    minWidth: 64,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.lg,
  },
});
