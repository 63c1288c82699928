import { StyleSheet } from "react-native";

import { SPACING, type ColorRole } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { useSurfaceStyles } from "./surfaceStyles";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const TEXT_COLORS = {
  secondary: "text",
  danger: "danger",
  link: "accent",
} satisfies Record<string, ColorRole>;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof TEXT_COLORS;
}

export function Button({ label, icon, variant = "secondary", style, ...props }: ButtonProps) {
  const surfaces = useSurfaceStyles();
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        surfaces.control,
        variant === "link" ? surfaces.plain : styles.padded,
        variant === "danger" && surfaces.danger,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
