import { useEffect } from "react";

/** Closes the top sheet on Escape, and returns keyboard focus to the control that opened it. */
export function useSheetKeys(isTopSheet: boolean, onClose: () => void): void {
  useEffect(() => {
    const opener = document.activeElement;
    return () => {
      // The opener stays inert until the next render.
      if (opener instanceof HTMLElement) requestAnimationFrame(() => restoreFocus(opener));
    };
  }, []);

  useEffect(() => {
    if (!isTopSheet) return;
    const handleKeyDown = ({ key }: KeyboardEvent) => {
      if (key === "Escape") onClose();
    };
    // Capture phase, because react-native-web's inputs stop the propagation of key events.
    document.addEventListener("keydown", handleKeyDown, true);
    return () => document.removeEventListener("keydown", handleKeyDown, true);
  }, [isTopSheet, onClose]);
}

function restoreFocus(opener: HTMLElement): void {
  const { activeElement, body } = document;
  const isFocusLost = activeElement === body || activeElement?.closest("[inert]");
  if (isFocusLost) opener.focus({ preventScroll: true });
}
