import { Text } from "@/components";
import { useScreenSize, type ColorRole, type TextVariant } from "@/theme";

/** For each size, the most characters that fit in half of a phone's summary card. */
const SIZES: readonly { variant: TextVariant; maxLength: number }[] = [
  { variant: "figureLarge", maxLength: 6 },
  { variant: "figure", maxLength: 9 },
  { variant: "figureSmall", maxLength: 12 },
];
const NARROW_SCREEN_FACTOR = 1.28;

interface SummaryFigureProps {
  text: string;
  color: ColorRole;
  /** Only one figure of the screen takes the largest size. */
  isPrimary?: boolean;
}

/** A figure in the largest size at which it fits on one line. */
export function SummaryFigure({ text, color, isPrimary = false }: SummaryFigureProps) {
  const length = text.length * (useScreenSize().isNarrow ? NARROW_SCREEN_FACTOR : 1);
  const size = SIZES.slice(isPrimary ? 0 : 1).find(({ maxLength }) => length <= maxLength);
  return (
    <Text variant={size?.variant ?? "bodyStrong"} color={color} style={{ lineHeight: 42 }}>
      {text}
    </Text>
  );
}
