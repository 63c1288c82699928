import { useEffect, useRef, type FocusEvent } from "react";

/** Takes an inert layer out of the tab order, and gives it back its focus afterwards. */
export function useKeyboardFocusProps(isInert: boolean) {
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isInert) lastFocusedRef.current?.focus({ preventScroll: true });
  }, [isInert]);

  return {
    inert: isInert,
    onFocus({ target }: FocusEvent<HTMLElement>) {
      lastFocusedRef.current = target;
    },
  };
}
