import type { KeyboardEvent, MouseEvent } from "react";

import type { Die } from "@/domain/boards";

import type { DieHandlers } from "./types";
import type { DieAction } from "../../logic/dieActions";

const ACTIONS_BY_KEY: Partial<Record<string, DieAction>> = {
  f: "toggleFreeze",
  e: "edit",
  delete: "remove",
  backspace: "remove",
};

/** Returns the props that open a die to the keyboard and to a right click. */
export function getDieInputProps(die: Die, { onPressDie, onDieAction }: DieHandlers) {
  return {
    "aria-keyshortcuts": onDieAction && "F E Delete",
    onClick({ detail: clickCount }: MouseEvent) {
      // Enter and Space click with a count of 0. Pointer clicks go to the grid's gesture.
      if (clickCount === 0) onPressDie(die);
    },
    onContextMenu(event: MouseEvent) {
      event.preventDefault();
      onDieAction?.(die, "openMenu");
    },
    onKeyDown(event: KeyboardEvent) {
      const action = ACTIONS_BY_KEY[event.key.toLowerCase()];
      if (!action || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      onDieAction?.(die, action);
    },
  };
}
