import { useState } from "react";
import { ActivityIndicator } from "react-native";

import { Badge, Button, ConfirmSheet, EmptyState, Row, Text } from "@/components";
import { formatDieCount, formatInteger, formatQuantity } from "@/core/format";
import type { RollRecord } from "@/domain/boards";
import { useServices } from "@/services";
import { useTheme } from "@/theme";

import { DayList } from "./DayList";
import { EntryCard } from "./EntryCard";
import { RollSheet } from "./RollSheet";
import { useRollRecords } from "../../hooks/useRollRecords";

function describeThrow({ dice }: RollRecord): string {
  const thrownCount = dice.filter((die) => die.isThrown).length;
  const allDice = formatDieCount(dice.length);
  return thrownCount === dice.length ? allDice : `${thrownCount} of ${allDice}`;
}

export function RollsView({ boardId }: { boardId: string }) {
  const { colors } = useTheme();
  const { rollLog } = useServices().persistence;
  const records = useRollRecords(boardId);
  const [openRecord, setOpenRecord] = useState<RollRecord | null>(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  if (records === "loading") {
    return (
      <ActivityIndicator aria-label="Loading rolls" color={colors.accent} style={{ flex: 1 }} />
    );
  }
  if (records === "failed") {
    return (
      <EmptyState
        title="The rolls could not be read"
        message="Nothing was deleted. Open Rolls again to retry."
      />
    );
  }
  if (records.length === 0) {
    return (
      <EmptyState
        title="No rolls yet"
        message="Roll on this board. Every roll is kept here, even one that you undo."
      />
    );
  }

  const rollQuantity = formatQuantity(records.length, "roll");
  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="heading">{rollQuantity} in all</Text>
        <Button
          icon="trash-outline"
          label="Clear rolls"
          onPress={() => setIsConfirmingClear(true)}
        />
      </Row>
      <DayList
        entries={records}
        entryNoun="roll"
        renderEntry={(record) => (
          <EntryCard
            title={describeThrow(record)}
            time={record.at}
            dice={record.dice}
            total={formatInteger(record.total)}
            state="past"
            badge={record.actor === "guest" && <Badge label="Guest" color="textSecondary" />}
            onPress={() => setOpenRecord(record)}
          />
        )}
      />
      {openRecord && <RollSheet record={openRecord} onClose={() => setOpenRecord(null)} />}
      {isConfirmingClear && (
        <ConfirmSheet
          title={`Clear ${rollQuantity}?`}
          message="They leave this list and the stats for good. The board and its steps stay."
          confirmLabel="Clear rolls"
          onConfirm={() => rollLog.clearRecords(boardId)}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}
