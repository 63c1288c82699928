import { StyleSheet, View } from "react-native";

import { RADIUS, useTheme, type ColorRole } from "@/theme";

import { Row } from "../Flex";
import { Caption } from "../Label";

export interface LegendItem {
  readonly label: string;
  readonly color: ColorRole;
  readonly mark: "bar" | "dot" | "line";
}

export function ChartLegend({ items }: { items: readonly LegendItem[] }) {
  const { colors } = useTheme();
  return (
    <Row wrap gap="md" style={styles.legend}>
      {items.map(({ label, color, mark }) => (
        <Row key={label} gap="xs">
          <View style={[styles[mark], { backgroundColor: colors[color] }]} />
          <Caption>{label}</Caption>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1, rowGap: 0 },
  bar: { width: 10, height: 10, borderRadius: 3 },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
  line: { width: 14, height: 1.5 },
});
