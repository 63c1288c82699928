import { useState } from "react";
import { Gesture, PointerType } from "react-native-gesture-handler";

import { findCellIndex, type TrayLayout } from "../logic/trayLayout";

const LONG_PRESS_MS = 400;
/** A finger that moves further than this is scrolling. */
const MAX_PRESS_DISTANCE = 10;

/** One gesture for a whole grid, because one per cell makes a full board slow to render. */
export function useCellGesture(
  layout: TrayLayout,
  onTap: (cellIndex: number) => void,
  onLongPress: (cellIndex: number) => void,
) {
  const [pressedIndex, setPressedIndex] = useState(-1);
  // A browser also reports Enter and Space here, at a wrong position. The cells handle those.
  const locateCell = (event: { x: number; y: number; pointerType: PointerType }) =>
    event.pointerType === PointerType.KEY ? -1 : findCellIndex(layout, event);
  const tap = Gesture.Tap()
    .withTestId("die-tap")
    .runOnJS(true)
    .maxDistance(MAX_PRESS_DISTANCE)
    .onBegin((event) => setPressedIndex(locateCell(event)))
    .onStart((event) => onTap(locateCell(event)))
    .onFinalize(() => setPressedIndex(-1));
  const longPress = Gesture.LongPress()
    .withTestId("die-long-press")
    .runOnJS(true)
    .minDuration(LONG_PRESS_MS)
    .maxDistance(MAX_PRESS_DISTANCE)
    .onStart((event) => onLongPress(locateCell(event)));
  return { gesture: Gesture.Race(longPress, tap), pressedIndex };
}
