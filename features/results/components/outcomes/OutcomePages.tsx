import { useCallback, useState } from "react";

import { Card, LoadingCard } from "@/components";
import type { CumulativeCounts } from "@/core/cumulativeCounts";
import type { Pool } from "@/core/dice";
import { PAGE_SIZE, type OutcomeList } from "@/core/outcomes";
import { useTask } from "@/services";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme";

import { OutcomeListRow } from "./OutcomeListRow";
import { Pager } from "./Pager";

export const PAGE_HEIGHT = PAGE_SIZE * MIN_TOUCH_SIZE + 2 * SPACING.xs;

interface OutcomePagesProps {
  pool: Pool;
  list: OutcomeList;
  isAnyOrder: boolean;
  outcomeCounts: CumulativeCounts;
}

export function OutcomePages({ list, ...rowProps }: OutcomePagesProps) {
  const [pageIndex, setPageIndex] = useState(0);
  const [selectedRank, setSelectedRank] = useState<number | null>(null);
  const rows = useTask(useCallback(() => list.createPage(pageIndex), [list, pageIndex])).result;

  function goToRank(rank: number) {
    setPageIndex(Math.floor(rank / PAGE_SIZE));
    setSelectedRank(rank);
  }

  return (
    <>
      {list.rowCount > PAGE_SIZE && (
        <Pager
          pageIndex={pageIndex}
          rowCount={list.rowCount}
          onChangePage={setPageIndex}
          onGoToRank={goToRank}
        />
      )}
      {rows ? (
        <Card padding="xs" testID="outcome-list">
          {rows.map((row, rowIndex) => {
            const rank = pageIndex * PAGE_SIZE + rowIndex;
            return (
              <OutcomeListRow
                key={rank}
                {...rowProps}
                row={row}
                isSelected={rank === selectedRank}
                onPress={() => setSelectedRank(rank === selectedRank ? null : rank)}
              />
            );
          })}
        </Card>
      ) : (
        <LoadingCard minHeight={PAGE_HEIGHT} />
      )}
    </>
  );
}
