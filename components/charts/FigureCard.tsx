import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

import { Card } from "../Card";
import { Column, Row } from "../Flex";
import { Label } from "../Label";
import { Text } from "../Text";

interface FigureCardProps {
  figures: readonly { readonly label: string; readonly value: string }[];
}

/** A wrapping row of labelled figures. */
export function FigureCard({ figures }: FigureCardProps) {
  return (
    <Card style={styles.card}>
      <Row wrap gap="md" align="flex-start">
        {figures.map(({ label, value }) => (
          <Column
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={styles.figure}
          >
            <Text variant="figureSmall" color="accent" align="center">
              {value}
            </Text>
            <Label align="center">{label}</Label>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  figure: { flexGrow: 1, flexShrink: 1 },
});
