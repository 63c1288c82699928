import { View, type FlexStyle, type ViewProps } from "react-native";

import { SPACING } from "@/theme";

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, fill, wrap, style, ...props }: FlexProps) {
  const layout: FlexStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? "wrap" : undefined,
  };
  // A phone flattens a view that only has layout, and its live region with it.
  const collapsable = props["aria-live"] ? false : undefined;
  return <View collapsable={collapsable} {...props} style={[layout, style]} />;
}

export function Row({ gap = "sm", align = "center", style, ...props }: FlexProps) {
  return <Column {...props} gap={gap} align={align} style={[{ flexDirection: "row" }, style]} />;
}
