import { useState } from "react";

import { IconButton, Row, Sheet, Text, Touchable } from "@/components";
import { formatRange } from "@/core/integerRange";
import { PAGE_SIZE } from "@/core/outcomes";

import { GoToRowForm } from "./GoToRowForm";

interface PagerProps {
  pageIndex: number;
  rowCount: number;
  onChangePage: (pageIndex: number) => void;
  onGoToRank: (rank: number) => void;
}

export function Pager({ pageIndex, rowCount, onChangePage, onGoToRank }: PagerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lastPageIndex = Math.ceil(rowCount / PAGE_SIZE) - 1;
  const isFirst = pageIndex === 0;
  const isLast = pageIndex === lastPageIndex;
  const shownRows = formatRange({
    min: pageIndex * PAGE_SIZE + 1,
    max: Math.min(rowCount, (pageIndex + 1) * PAGE_SIZE),
  });

  function handleSubmit(rowNumber: number) {
    setIsSheetOpen(false);
    onGoToRank(rowNumber - 1);
  }

  return (
    <Row gap="xs">
      <IconButton
        icon="play-skip-back-outline"
        label="First page"
        disabled={isFirst}
        onPress={() => onChangePage(0)}
      />
      <IconButton
        icon="chevron-back"
        label="Previous page"
        disabled={isFirst}
        onPress={() => onChangePage(pageIndex - 1)}
      />
      <Touchable
        aria-label={`Go to row, showing ${shownRows}`}
        style={{ flex: 1, justifyContent: "center" }}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="captionStrong" align="center">
          {shownRows}
        </Text>
        <Text variant="captionStrong" color="accent" align="center">
          Go to row
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="Next page"
        disabled={isLast}
        onPress={() => onChangePage(pageIndex + 1)}
      />
      <IconButton
        icon="play-skip-forward-outline"
        label="Last page"
        disabled={isLast}
        onPress={() => onChangePage(lastPageIndex)}
      />
      {isSheetOpen && (
        <Sheet
          overline={`Rows ${formatRange({ min: 1, max: rowCount })}`}
          title="Go to row"
          onClose={() => setIsSheetOpen(false)}
        >
          <GoToRowForm rowCount={rowCount} onSubmit={handleSubmit} />
        </Sheet>
      )}
    </Row>
  );
}
