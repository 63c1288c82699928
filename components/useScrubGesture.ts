import { Gesture } from "react-native-gesture-handler";

const ACTIVATION_DISTANCE = 6;

/** Reports the x position of a tap or horizontal drag. A vertical drag scrolls the screen. */
export function useScrubGesture(onScrub: (x: number) => void) {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(2 * ACTIVATION_DISTANCE)
    .onStart(({ x }) => onScrub(x));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => onScrub(x));
  return Gesture.Race(pan, tap);
}
