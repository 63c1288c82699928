import { useWindowDimensions } from "react-native";

const SHORT_HEIGHT = 700;
const NARROW_WIDTH = 360;

/** Classifies the window relative to the text size: large text has the effect of a small screen. */
export function useScreenSize(): { isShort: boolean; isNarrow: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  const scale = Math.max(1, fontScale);
  return { isShort: height / scale < SHORT_HEIGHT, isNarrow: width / scale < NARROW_WIDTH };
}
