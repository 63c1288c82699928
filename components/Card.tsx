import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

import { Column } from "./Flex";
import { useSurfaceStyles } from "./surfaceStyles";

const PADDINGS = StyleSheet.create({
  xs: { padding: SPACING.xs },
  sm: { padding: SPACING.sm },
  md: { padding: SPACING.md },
});

interface CardProps extends ComponentProps<typeof Column> {
  /** Less than the default, for dense content. */
  padding?: keyof typeof PADDINGS;
}

export function Card({ padding, style, ...props }: CardProps) {
  const surfaces = useSurfaceStyles();
  return <Column {...props} style={[surfaces.card, padding && PADDINGS[padding], style]} />;
}
