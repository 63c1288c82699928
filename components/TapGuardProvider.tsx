import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const DOUBLE_TAP_INTERVAL_MS = 300;
const GUARD_RADIUS = 24;

interface Position {
  readonly left: number;
  readonly top: number;
}

const TapGuardContext = createContext<() => void>(() => {
  throw new Error("TapGuardContext has no provider above this component");
});

/** Keeps the second tap of a double tap from landing on whatever the first tap revealed. */
export function TapGuardProvider({ children }: { children: ReactNode }) {
  const lastTouchRef = useRef<Position>(null);
  const [guardPosition, setGuardPosition] = useState<Position | null>(null);
  const guardLastTap = useCallback(() => setGuardPosition(lastTouchRef.current), []);

  useEffect(() => {
    if (!guardPosition) return;
    const timer = setTimeout(() => setGuardPosition(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [guardPosition]);

  function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
    lastTouchRef.current = {
      left: nativeEvent.pageX - GUARD_RADIUS,
      top: nativeEvent.pageY - GUARD_RADIUS,
    };
    return false;
  }

  return (
    <View style={styles.root} onStartShouldSetResponderCapture={recordTouch}>
      <TapGuardContext value={guardLastTap}>{children}</TapGuardContext>
      {guardPosition && (
        // On Android, gestures pass through a transparent view unless it has one of its own.
        <GestureDetector gesture={Gesture.Tap()}>
          <View collapsable={false} style={[styles.guard, guardPosition]} />
        </GestureDetector>
      )}
    </View>
  );
}

/** Returns a function that briefly blocks taps where the user last tapped, and nowhere else. */
export function useTapGuard(): () => void {
  return useContext(TapGuardContext);
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden" },
  guard: { position: "absolute", width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS },
});
