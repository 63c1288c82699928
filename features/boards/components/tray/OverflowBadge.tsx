import { Icon, Row, Text } from "@/components";
import { createThemedStyles, RADIUS, SPACING } from "@/theme";

/** Says how many dice are below the tray's edge, which may fall exactly between two rows. */
export function OverflowBadge({ dieCount }: { dieCount: number }) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xxs" style={styles.badge}>
      <Icon name="chevron-down" size={12} color="accent" />
      <Text variant="tinyStrong" color="accent">
        {dieCount} more
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: "absolute",
    bottom: -SPACING.xs,
    alignSelf: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.elevated,
    pointerEvents: "none",
  },
}));
