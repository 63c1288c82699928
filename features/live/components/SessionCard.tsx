import { StyleSheet } from "react-native";

import { Card, Row } from "@/components";
import { createPoolFromDice, getMaxTotal } from "@/core/dice";
import type { Die } from "@/domain/boards";
import { TotalFigure } from "@/features/boards";
import { SPACING, useScreenSize } from "@/theme";

import { Participants } from "./Participants";
import { SessionCode } from "./SessionCode";
import { useLive } from "../hooks/useLive";

/** The largest total that fits beside the code in the largest type. */
const MAX_HERO_TOTAL = 999;

export function SessionCard({ dice }: { dice: readonly Die[] }) {
  const code = useLive((state) => state.session.code);
  const { isShort } = useScreenSize();
  const largeVariant = getMaxTotal(createPoolFromDice(dice)) > MAX_HERO_TOTAL ? "figure" : "hero";
  return (
    <Card gap="xs" style={isShort ? styles.shortCard : styles.card}>
      <Row wrap gap="xxs" justify="space-between">
        <TotalFigure dice={dice} variant={isShort ? "figureSmall" : largeVariant} />
        {code !== null && <SessionCode code={code} />}
      </Row>
      <Participants />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  shortCard: { padding: SPACING.sm },
});
