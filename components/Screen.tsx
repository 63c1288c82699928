import { useContext, type ComponentPropsWithRef, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SPACING, useScreenSize } from "@/theme";

import { ScreenBackground } from "./ScreenBackground";
import { TopSheetIdContext } from "./sheet/SheetProvider";

/** The frame of every screen: a centred column inside the safe area and above the keyboard. */
export function Screen({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  const gap = useScreenSize().isShort ? SPACING.sm : SPACING.md;
  // A sheet avoids its own keyboard.
  const isSheetOpen = useContext(TopSheetIdContext) !== undefined;
  return (
    <View style={styles.fill}>
      <ScreenBackground />
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isSheetOpen}
        style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        <View style={[styles.column, { gap, paddingVertical: gap }]}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrolling part of a screen, between its header and its gold button. */
export function ScreenScrollView(props: ComponentPropsWithRef<typeof ScrollView>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
  },
  // The scroll indicator belongs in the screen's margin, not over the cards.
  scroll: { flex: 1, marginHorizontal: -SPACING.lg, marginBottom: -SPACING.xs },
  scrollContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
