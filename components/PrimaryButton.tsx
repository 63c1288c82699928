import { LinearGradient } from "expo-linear-gradient";

import { createThemedStyles, RADIUS, SPACING, useScreenSize, useTheme } from "@/theme";

import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface PrimaryButtonProps extends TouchableProps {
  label: string;
  /** Says what the button will do, or why it is disabled. */
  caption?: string;
}

/** The one gold button of a screen or sheet. */
export function PrimaryButton({ label, caption, style, ...props }: PrimaryButtonProps) {
  const { colors } = useTheme();
  const { isShort } = useScreenSize();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={caption}
      {...props}
      style={[styles.button, style]}
    >
      <LinearGradient
        colors={[colors.buttonStart, colors.buttonEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.gradient, { minHeight: isShort ? 52 : 64 }]}
      >
        <Text variant="heading" color="onButton" align="center">
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="captionStrong" color="onButton" align="center" style={styles.caption}>
            {caption}
          </Text>
        )}
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { borderRadius: RADIUS.lg, boxShadow: `0 2px 14px ${colors.accentGlow}` },
  gradient: {
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
  },
  caption: { opacity: 0.78 },
}));
