import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SPACING, useScreenSize } from "@/theme";

import { DieFace } from "./dice/DieFace";
import { Row } from "./Flex";
import { Text } from "./Text";

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ title, message, children }: EmptyStateProps) {
  const dieSize = useScreenSize().isShort ? 36 : 56;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Row aria-hidden align="flex-end" style={styles.illustration}>
        <DieFace sides={6} value={5} size={dieSize} style={styles.leftDie} />
        <DieFace sides={20} value={20} size={dieSize * 1.6} />
        <DieFace sides={8} value={8} size={dieSize} style={styles.rightDie} />
      </Row>
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  illustration: { marginBottom: SPACING.xs },
  leftDie: { transform: [{ rotate: "-14deg" }] },
  rightDie: { transform: [{ rotate: "12deg" }] },
  message: { maxWidth: 300, marginBottom: SPACING.xs },
});
