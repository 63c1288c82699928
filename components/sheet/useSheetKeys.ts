import { useEffect } from "react";
import { BackHandler, Keyboard } from "react-native";

/** Closes the top sheet on Android's back button, and hides a keyboard that would cover it. */
export function useSheetKeys(isTopSheet: boolean, onClose: () => void): void {
  useEffect(() => {
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (!isTopSheet) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTopSheet, onClose]);
}
