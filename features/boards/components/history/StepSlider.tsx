import { scaleLinear } from "d3-scale";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import {
  Caption,
  Card,
  Column,
  Row,
  Text,
  useAnnouncement,
  useLayoutSize,
  useScrubGesture,
} from "@/components";
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme";

import { RedoButton, UndoButton, type HistoryControlProps } from "../UndoRedoButtons";

const THUMB_SIZE = 22;

/** Travels by dragging. Its Undo and Redo buttons do the same for a keyboard or a screen reader. */
export function StepSlider({ board, onTravel }: HistoryControlProps) {
  const styles = useStyles();
  const { width, handleLayout } = useLayoutSize();
  const positionScale = scaleLinear()
    .domain([0, board.history.length - 1])
    .range([THUMB_SIZE / 2, width - THUMB_SIZE / 2])
    .clamp(true);
  const gesture = useScrubGesture((x) => onTravel(Math.round(positionScale.invert(x))));
  const thumbCenter = Math.max(0, positionScale(board.historyIndex));
  const readout = `Step ${board.historyIndex + 1} of ${board.history.length}`;
  useAnnouncement(readout);

  return (
    <Card gap="xs" padding="sm">
      <Row justify="space-between" style={styles.readout}>
        <Column aria-live="polite">
          <Text variant="bodyStrong">{readout}</Text>
        </Column>
        <Caption>Drag to travel</Caption>
      </Row>
      <Row>
        <UndoButton board={board} onTravel={onTravel} />
        <GestureDetector gesture={gesture}>
          <View
            testID="step-slider"
            collapsable={false}
            style={styles.slider}
            onLayout={handleLayout}
          >
            <View style={styles.track}>
              <View style={[styles.track, styles.filledTrack, { width: thumbCenter }]} />
            </View>
            <View style={[styles.thumb, { left: thumbCenter - THUMB_SIZE / 2 }]} />
          </View>
        </GestureDetector>
        <RedoButton board={board} onTravel={onTravel} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  readout: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.sm },
  slider: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: "center", cursor: "pointer" },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  filledTrack: { backgroundColor: colors.accent },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
