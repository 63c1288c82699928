import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, useTheme } from "@/theme";

import { Text } from "./Text";

const FILL_COLORS = {
  accent: "accentFill",
  success: "successFill",
  textSecondary: "control",
} as const;

interface BadgeProps {
  label: string;
  color: keyof typeof FILL_COLORS;
}

export function Badge({ label, color }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[FILL_COLORS[color]] }]}>
      <Text variant="tinyStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxs, borderRadius: RADIUS.pill },
});
