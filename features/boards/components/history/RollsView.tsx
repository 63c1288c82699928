import { useMemo, useState } from "react";
import { ActivityIndicator } from "react-native";

import { Badge, Button, ConfirmSheet, EmptyState, Row, Text } from "@/components";
import { formatDieCount, formatInteger, formatQuantity } from "@/core/format";
import type { RollRecord } from "@/domain/boards";
import { useServices } from "@/services";
import { useTheme } from "@/theme";

import { DayList } from "./DayList";
import { EntryCard } from "./EntryCard";
import { RollSheet } from "./RollSheet";
import { useRollLogs } from "../../hooks/useRollLogs";
import { createDayRows } from "../../logic/dayRows";

function describeThrow({ dice }: RollRecord): string {
  const thrownCount = dice.filter((die) => die.isThrown).length;
  const allDice = formatDieCount(dice.length);
  return thrownCount === dice.length ? allDice : `${thrownCount} of ${allDice}`;
}

function* groupRollsByDay(records: readonly RollRecord[]) {
  return { rollCount: records.length, rows: yield* createDayRows(records) };
}

export function RollsView({ boardId }: { boardId: string }) {
  const { colors } = useTheme();
  const { rollLog } = useServices().persistence;
  const boardIds = useMemo(() => [boardId], [boardId]);
  const log = useRollLogs(boardIds, groupRollsByDay);
  const [openRecord, setOpenRecord] = useState<RollRecord | null>(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  if (log === "loading") {
    return (
      <ActivityIndicator aria-label="Loading rolls" color={colors.accent} style={{ flex: 1 }} />
    );
  }
  if (log === "failed") {
    return (
      <EmptyState
        title="The rolls could not be read"
        message="Nothing was deleted. Open Rolls again to retry."
      />
    );
  }
  if (log.rollCount === 0) {
    return (
      <EmptyState
        title="No rolls yet"
        message="Roll on this board. Every roll is kept here, even one that you undo."
      />
    );
  }

  const rollQuantity = formatQuantity(log.rollCount, "roll");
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
        rows={log.rows}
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
