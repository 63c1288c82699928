import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useKeyboardFocusProps } from "./useKeyboardFocusProps";

interface InertViewProps {
  isInert: boolean;
  children?: ReactNode;
}

/** A full-size layer that, while inert, takes no touch, keyboard focus or screen reader focus. */
export function InertView({ isInert, children }: InertViewProps) {
  return (
    <View
      collapsable={false}
      aria-hidden={isInert}
      {...useKeyboardFocusProps(isInert)}
      style={[StyleSheet.absoluteFill, isInert ? styles.inert : styles.interactive]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
  interactive: { pointerEvents: "box-none" },
});
