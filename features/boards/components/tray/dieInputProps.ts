import type { ViewProps } from "react-native";

import type { Die } from "@/domain/boards";

import type { DieHandlers } from "./types";
import { listDieActions } from "../../logic/dieActions";

/** Returns the props that open a die to a screen reader. Touches go to the grid's gesture. */
export function getDieInputProps(die: Die, { onPressDie, onDieAction }: DieHandlers): ViewProps {
  const menuActions = onDieAction ? listDieActions(die) : [];
  return {
    // A double tap is `onAccessibilityTap` on iOS, and the "activate" action on Android.
    onAccessibilityTap: () => onPressDie(die),
    accessibilityActions: [{ name: "activate", label: "Activate" }, ...menuActions],
    onAccessibilityAction({ nativeEvent }) {
      const menuAction = menuActions.find(({ name }) => name === nativeEvent.actionName);
      if (menuAction) onDieAction?.(die, menuAction.name);
      else onPressDie(die);
    },
  };
}
