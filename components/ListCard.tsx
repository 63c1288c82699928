import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, SPACING, type ColorRole } from "@/theme";

import { Column, Row } from "./Flex";
import { IconButton } from "./IconButton";
import { Caption, Label } from "./Label";
import { useSurfaceStyles } from "./surfaceStyles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListCardProps {
  title: string;
  subtitle: string;
  figure: string;
  figureLabel: string;
  figureColor: ColorRole;
  /** The bottom row, beside the menu button. */
  children: ReactNode;
  onPress: () => void;
  onOpenMenu: () => void;
}

/** A board or an event in its list. */
export function ListCard({
  title,
  subtitle,
  figure,
  figureLabel,
  figureColor,
  children,
  onPress,
  onOpenMenu,
}: ListCardProps) {
  const surfaces = useSurfaceStyles();
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`${title}, ${subtitle}, ${figureLabel} ${figure}`}
        style={[surfaces.card, styles.card]}
        onPress={onPress}
        onLongPress={onOpenMenu}
      >
        <Row align="flex-start">
          <Column fill gap="xxs">
            <Text variant="heading">{title}</Text>
            <Caption>{subtitle}</Caption>
          </Column>
          <Column align="flex-end">
            <Text variant={figure.length > 7 ? "figureSmall" : "figure"} color={figureColor}>
              {figure}
            </Text>
            <Label>{figureLabel}</Label>
          </Column>
        </Row>
        <Row justify="space-between" style={styles.footer}>
          {children}
        </Row>
      </Touchable>
      {/* A sibling of the card, since a screen reader cannot reach a button inside a button. */}
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${title}`}
        variant="plain"
        style={styles.menuButton}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md },
  card: { gap: SPACING.md },
  footer: { minHeight: 26, marginRight: MIN_TOUCH_SIZE - SPACING.md },
  menuButton: { position: "absolute", right: SPACING.xs, bottom: SPACING.sm },
});
