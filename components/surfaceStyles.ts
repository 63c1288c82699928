import { createThemedStyles, RADIUS, SPACING } from "@/theme";

/** The surfaces that cards, controls and selectable items share. */
export const useSurfaceStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  control: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs + SPACING.xxs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  plain: { borderColor: "transparent", backgroundColor: "transparent" },
  selected: { borderColor: colors.accentBorder, backgroundColor: colors.accentFill },
  danger: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
}));
