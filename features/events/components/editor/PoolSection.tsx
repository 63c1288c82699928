import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button, Caption, Card, FieldError, Row } from "@/components";
import { countDice, getMaxTotal, type Pool } from "@/core/dice";
import { formatDieCount, formatInteger } from "@/core/format";
import {
  createPoolDraft,
  getPoolError,
  getValidEntries,
  parsePoolDraft,
  removeDieType,
  setCountText,
  type PoolDraft,
} from "@/domain/events";
import { SPACING } from "@/theme";

import { AddDiceSheet } from "./AddDiceSheet";
import { CurrentBoardButton } from "./CurrentBoardButton";
import { FormSection } from "./FormSection";
import { PoolEntryRow } from "./PoolEntryRow";

interface PoolSectionProps {
  pool: PoolDraft;
  onChange: (pool: PoolDraft) => void;
}

function describeTotalRange(pool: Pool): string {
  const dieCount = countDice(pool);
  return `${formatDieCount(dieCount)} · totals ${dieCount}–${formatInteger(getMaxTotal(pool))}`;
}

export function PoolSection({ pool, onChange }: PoolSectionProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const validPool = parsePoolDraft(pool);
  const validEntries = getValidEntries(pool);
  return (
    <FormSection
      title="Dice pool"
      accessory={
        <CurrentBoardButton onPress={(boardPool) => onChange(createPoolDraft(boardPool))} />
      }
    >
      <Card gap="xs" style={styles.card}>
        {pool.map((entry) => (
          <PoolEntryRow
            key={entry.sides}
            entry={entry}
            onChangeText={(countText) => onChange(setCountText(pool, entry.sides, countText))}
            onRemove={() => onChange(removeDieType(pool, entry.sides))}
          />
        ))}
        {validEntries.length === pool.length && <FieldError message={getPoolError(validEntries)} />}
        <Row style={styles.footer}>
          <Button variant="link" icon="add" label="Add dice" onPress={() => setIsSheetOpen(true)} />
          <Caption align="right" style={styles.summary}>
            {validPool && describeTotalRange(validPool)}
          </Caption>
        </Row>
      </Card>
      {isSheetOpen && (
        <AddDiceSheet pool={pool} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingRight: SPACING.xs, paddingBottom: SPACING.xxs },
  footer: { paddingRight: SPACING.md },
  summary: { flex: 1 },
});
