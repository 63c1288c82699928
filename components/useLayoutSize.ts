import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Measures a view through its `onLayout`. Both dimensions are 0 until the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another reports a width of 0 in a browser.
    if (width > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return { ...size, handleLayout };
}
