import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Caption, Label, Row } from "@/components";
import { formatQuantity } from "@/core/format";
import { SPACING } from "@/theme";

import { useCurrentTime } from "../../hooks/useCurrentTime";
import type { DayRow } from "../../logic/dayRows";
import { formatDay } from "../../logic/timeText";

/** Rows that stay visible above the entry that the list scrolls to. */
const LEADING_ROW_COUNT = 2;

interface DayListProps<Entry> {
  rows: readonly DayRow<Entry>[];
  entryNoun: string;
  /** The list scrolls to this entry when it opens, and whenever the index changes. */
  scrollTargetIndex?: number;
  renderEntry: (entry: Entry, entryIndex: number) => ReactElement;
}

/** Lists entries newest first, under a heading for each day. */
export function DayList<Entry>(props: DayListProps<Entry>) {
  const { rows, entryNoun, scrollTargetIndex, renderEntry } = props;
  const currentTime = useCurrentTime();
  const listRef = useRef<FlashListRef<DayRow<Entry>>>(null);
  const targetRowIndex = rows.findIndex(
    (row) => row.type === "entry" && row.entryIndex === scrollTargetIndex,
  );
  const topRowIndex = Math.max(0, targetRowIndex - LEADING_ROW_COUNT);
  useEffect(() => void listRef.current?.scrollToIndex({ index: topRowIndex }), [topRowIndex]);

  function renderRow({ item: row }: { item: DayRow<Entry> }) {
    if (row.type === "entry") return renderEntry(row.entry, row.entryIndex);
    return (
      <Row justify="space-between" style={styles.heading}>
        <Label role="heading" aria-level={2}>
          {formatDay(row.startTime, currentTime)}
        </Label>
        <Caption>{formatQuantity(row.entryCount, entryNoun)}</Caption>
      </Row>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      onLoad={() => void listRef.current?.scrollToIndex({ index: topRowIndex })}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
