import { Icon, type IconName } from "./Icon";
import { useSurfaceStyles } from "./surfaceStyles";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: "control" | "plain" | "selected";
}

const ICON_COLORS = { control: "text", plain: "textSecondary", selected: "accent" } as const;

export function IconButton({ icon, label, variant = "control", style, ...props }: IconButtonProps) {
  const surfaces = useSurfaceStyles();
  return (
    <Touchable aria-label={label} {...props} style={[surfaces.control, surfaces[variant], style]}>
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}
