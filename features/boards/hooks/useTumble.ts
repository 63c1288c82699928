import { useLayoutEffect, useState } from "react";
import {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "@/theme";

/** The motion tokens already follow the system's setting, unless the player overrides it. */
const TIMING_CONFIG = { easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };

/**
 * Tumbles the cells at `thrownIndexes` whenever `throwKey` changes, all from one animated value.
 * Returns a function that gives the animated style of a cell.
 */
export function useTumble(throwKey: unknown, thrownIndexes: readonly number[]) {
  const { durationMs, degrees, scale, opacity } = useTheme().motion.tumble;
  const progress = useSharedValue(1);
  const [tumble, setTumble] = useState({
    throwKey,
    durationMs: 0,
    indexes: new Set<number>(),
    previousIndexes: new Set<number>(),
  });
  if (tumble.throwKey !== throwKey) {
    const indexes = new Set(thrownIndexes);
    setTumble({ throwKey, durationMs, indexes, previousIndexes: tumble.indexes });
  }

  useLayoutEffect(() => {
    if (tumble.durationMs === 0) return;
    progress.set(0);
    progress.set(withTiming(1, { ...TIMING_CONFIG, duration: tumble.durationMs }));
  }, [tumble, progress]);

  const tumblingStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [opacity, 1]),
    transform: [
      { rotate: `${interpolate(progress.get(), [0, 1], [degrees, 0])}deg` },
      { scale: interpolate(progress.get(), [0, 1], [scale, 1]) },
    ],
  }));
  // A view keeps the last frame of a detached animated style, so an interrupted tumble is reset.
  const restingStyle = useAnimatedStyle(() => ({
    opacity: 1,
    transform: [{ rotate: "0deg" }, { scale: 1 }],
  }));

  return (cellIndex: number) => {
    if (tumble.indexes.has(cellIndex)) return tumblingStyle;
    return tumble.previousIndexes.has(cellIndex) ? restingStyle : undefined;
  };
}
