import Ionicons from "@expo/vector-icons/Ionicons";

import { useTheme, type ColorRole } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control around an icon carries the accessible name. */
export function Icon({ name, size = 20, color = "text" }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
