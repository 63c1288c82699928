import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Header, IconButton, Row, Touchable, useSurfaceStyles } from "@/components";
import { formatDieCount } from "@/core/format";
import { getDice, getTotal, type Board } from "@/domain/boards";
import { RADIUS, SPACING, useScreenSize } from "@/theme";

import { BoardPicker } from "./BoardPicker";
import { BoardStrip } from "./BoardStrip";
import { TotalCard } from "./TotalCard";
import { getTotalButtonProps, TotalFigure } from "./TotalFigure";
import { TallySheet } from "../tally/TallySheet";

interface BoardOverviewProps {
  board: Board;
  onBack: () => void;
  onSwitchBoard: (boardId: string) => void;
  onPinOdds: () => void;
  /** The header's trailing buttons. */
  children: ReactNode;
}

/** The header, board strip and total. A short screen has them in one row, to leave room for dice. */
export function BoardOverview(props: BoardOverviewProps) {
  const { board, onBack, onSwitchBoard, onPinOdds, children } = props;
  const surfaces = useSurfaceStyles();
  const { isShort, isNarrow } = useScreenSize();
  const [isTallyOpen, setIsTallyOpen] = useState(false);
  const dice = getDice(board);
  const openTally = () => setIsTallyOpen(true);

  return (
    <>
      {isShort ? (
        <Row gap={isNarrow ? "xs" : "sm"}>
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
          <BoardPicker boardId={board.id} onSwitchBoard={onSwitchBoard} />
          <Touchable
            {...getTotalButtonProps(dice)}
            style={[surfaces.control, styles.compactTotal]}
            onPress={openTally}
          >
            <TotalFigure dice={dice} variant={getTotal(dice) < 100 ? "figure" : "figureSmall"} />
          </Touchable>
          {children}
        </Row>
      ) : (
        <>
          <Header overline={formatDieCount(dice.length)} title={board.name} onBack={onBack}>
            {children}
          </Header>
          <BoardStrip boardId={board.id} onSwitchBoard={onSwitchBoard} />
          <TotalCard dice={dice} onOpenTally={openTally} />
        </>
      )}
      {isTallyOpen && (
        <TallySheet board={board} onPinOdds={onPinOdds} onClose={() => setIsTallyOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compactTotal: { minHeight: 52, paddingHorizontal: SPACING.sm, borderRadius: RADIUS.md },
});
