import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "@/theme";

import { Card } from "./Card";
import { Caption } from "./Label";
import { Text } from "./Text";

/** Stands in for content that cannot be shown, and says why. */
export function NoticeCard({ title, message }: { title: string; message: string }) {
  return (
    <Card gap="xs" justify="center" style={styles.card}>
      <Text variant="title" align="center">
        {title}
      </Text>
      <Caption align="center">{message}</Caption>
    </Card>
  );
}

/** Stands in for content that is being computed. `minHeight` keeps the scroll position steady. */
export function LoadingCard({ minHeight = 280 }: { minHeight?: number }) {
  const { colors } = useTheme();
  return (
    <Card justify="center" style={{ minHeight }}>
      <ActivityIndicator aria-label="Counting" color={colors.accent} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { minHeight: 140 } });
