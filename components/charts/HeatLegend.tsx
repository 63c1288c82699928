import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme";

import { Row } from "../Flex";
import { Caption } from "../Label";

/** The key to a heat grid's colours, which run from no chance to `maxLabel`. */
export function HeatLegend({ maxLabel }: { maxLabel: string }) {
  const { colors } = useTheme();
  return (
    <Row accessible role="img" aria-label={`Shaded from 0% to ${maxLabel}`} justify="center">
      <Caption variant="tiny">0%</Caption>
      <Row gap="xxs">
        {colors.heat.map(({ fill }) => (
          <View key={fill} style={[styles.swatch, { backgroundColor: fill }]} />
        ))}
      </Row>
      <Caption variant="tiny">{maxLabel}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 12, height: 8, borderRadius: 2 } });
