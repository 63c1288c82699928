import { Button, Caption, Card, Column, Row, Text, useAnnouncement } from "@/components";
import { DiceRow } from "@/components/dice";
import type { CumulativeCounts } from "@/core/cumulativeCounts";
import { countOutcomes, createPoolFromDice, listDieSides, type Pool } from "@/core/dice";
import { createOdds, type Odds } from "@/core/odds";
import { formatPercent } from "@/core/oddsFormat";
import { getTotal } from "@/domain/boards";
import { useScreenSize } from "@/theme";

import type { HeldDie } from "../../logic/gridLevel";
import { describeSuccessCount, describeWaysToRoll } from "../../logic/oddsText";
import { VerdictBadge } from "../VerdictBadge";

/** More dice than this get a line of their own. */
const MAX_INLINE_DIE_COUNT = 3;
const MAX_UNKNOWN_DIE_COUNT = 4;

interface CellReadoutProps {
  knownDice: readonly HeldDie[];
  otherPool: Pool;
  odds: Odds;
  outcomeCounts: CumulativeCounts;
  onOpen: () => void;
}

export function CellReadout({
  knownDice,
  otherPool,
  odds,
  outcomeCounts,
  onOpen,
}: CellReadoutProps) {
  const dice = [...knownDice, ...listDieSides(otherPool).map((sides) => ({ sides, value: null }))];
  const isInline = !useScreenSize().isNarrow && dice.length <= MAX_INLINE_DIE_COUNT;
  const isSingleOutcome = otherPool.length === 0;
  const outcomeChance = createOdds(1, countOutcomes(createPoolFromDice(dice)));
  const title = isSingleOutcome ? `Chance ${formatPercent(outcomeChance)}` : formatPercent(odds);
  const detail = isSingleOutcome
    ? describeWaysToRoll(outcomeCounts, getTotal(knownDice))
    : describeSuccessCount(odds);
  useAnnouncement(`${knownDice.map((die) => die.value).join(", ")}: ${describeSuccessCount(odds)}`);

  const diceRow = (
    <DiceRow
      dice={dice}
      size={32}
      maxCount={knownDice.length + MAX_UNKNOWN_DIE_COUNT}
      placeholder="?"
    />
  );
  return (
    <Card gap="sm" padding="md" testID="cell-readout" aria-live="polite">
      {!isInline && diceRow}
      <Row>
        {isInline && diceRow}
        <Column fill accessible>
          <Text variant="bodyStrong">{title}</Text>
          <Caption>{detail}</Caption>
        </Column>
        {isSingleOutcome ? (
          <VerdictBadge isSuccess={odds.favourable > 0n} />
        ) : (
          <Button label="Open" onPress={onOpen} />
        )}
      </Row>
    </Card>
  );
}
