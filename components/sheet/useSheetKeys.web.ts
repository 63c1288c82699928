import { useEffect } from "react";

/** Closes the top sheet on Escape. */
export function useSheetKeys(isTopSheet: boolean, onClose: () => void): void {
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
