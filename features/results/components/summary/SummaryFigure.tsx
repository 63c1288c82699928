import { useWindowDimensions } from "react-native";

import { Text } from "@/components";
import { MAX_CONTENT_WIDTH, SPACING, TYPOGRAPHY, type ColorRole } from "@/theme";

/** The mean width of a figure's characters, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.66;
/** The screen's margins, the card's padding and the gap between the two figures. */
const RESERVED_WIDTH = 4 * SPACING.lg + SPACING.sm;

interface SummaryFigureProps {
  text: string;
  color: ColorRole;
  variant: "figureLarge" | "figure";
}

/** A figure that shrinks to fit half of the summary card on one line. */
export function SummaryFigure({ text, color, variant }: SummaryFigureProps) {
  const width = (Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - RESERVED_WIDTH) / 2;
  const fontSize = Math.min(TYPOGRAPHY[variant].fontSize, width / (text.length * CHARACTER_WIDTH));
  return (
    <Text
      variant={variant}
      color={color}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: TYPOGRAPHY.figureLarge.lineHeight }}
    >
      {text}
    </Text>
  );
}
