import type { Die } from "@/domain/boards";

/** What a player can do to a die besides tapping it. */
export type DieAction = "openMenu" | "toggleFreeze" | "edit" | "remove";

/** The entries of a die's menu, which are also its screen reader actions. */
export function listDieActions({ isFrozen }: Die) {
  return [
    { name: "toggleFreeze", label: isFrozen ? "Unfreeze" : "Freeze" },
    { name: "edit", label: "Edit value" },
    { name: "remove", label: "Remove" },
  ] as const;
}
