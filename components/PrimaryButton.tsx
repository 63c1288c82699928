import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { createThemedStyles, RADIUS, SPACING, useScreenSize, useTheme } from "@/theme";

import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface PrimaryButtonProps extends TouchableProps {
  label: string;
  /** Says what the button will do, or why it is disabled. */
  caption?: string;
}

/** The one gold button of a screen or sheet. Disabled, it loses its gold but stays legible. */
export function PrimaryButton({ label, caption, style, ...props }: PrimaryButtonProps) {
  const { colors } = useTheme();
  const { isShort } = useScreenSize();
  const styles = useStyles();
  const isEnabled = !props.disabled;
  const textColor = isEnabled ? "onButton" : "textSecondary";
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={caption}
      disabledOpacity={1}
      {...props}
      style={[styles.button, { minHeight: isShort ? 52 : 64 }, isEnabled && styles.glow, style]}
    >
      {isEnabled && (
        <LinearGradient
          colors={[colors.buttonStart, colors.buttonEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      <Text variant="heading" color={textColor} align="center">
        {label}
      </Text>
      {caption !== undefined && (
        <Text
          variant="captionStrong"
          color={textColor}
          align="center"
          style={isEnabled && styles.caption}
        >
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.control,
  },
  glow: { boxShadow: `0 2px 14px ${colors.accentGlow}` },
  gradient: { borderRadius: RADIUS.lg },
  caption: { opacity: 0.78 },
}));
