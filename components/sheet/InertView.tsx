import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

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
      {...(Platform.OS === "web" && { inert: isInert })}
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
