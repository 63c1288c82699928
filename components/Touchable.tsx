import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { MIN_TOUCH_SIZE, useTheme } from "@/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  disabledOpacity?: number;
}

const MIN_SIZE: ViewStyle = { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE };

/** The base of every control: a minimum touch target with pressed and disabled feedback. */
export function Touchable({ style, disabledOpacity = 0.4, ...props }: TouchableProps) {
  const { motion } = useTheme();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        MIN_SIZE,
        style,
        pressed && { opacity: 0.75, transform: [{ scale: motion.pressScale }] },
        props.disabled && { opacity: disabledOpacity },
      ]}
    />
  );
}
