import { ActionSheet } from "@/components";
import type { Die } from "@/domain/boards";

import { describeDie } from "../../logic/diceText";
import { listDieActions, type DieAction } from "../../logic/dieActions";

const ICONS = { toggleFreeze: "snow", edit: "create-outline", remove: "trash-outline" } as const;

interface DieMenuSheetProps {
  die: Die;
  onAction: (die: Die, action: DieAction) => void;
  onClose: () => void;
}

export function DieMenuSheet({ die, onAction, onClose }: DieMenuSheetProps) {
  const actions = listDieActions(die).map(({ name, label }) => {
    const isDisabled = name === "toggleFreeze" && die.value === null;
    return {
      label,
      icon: ICONS[name],
      caption: isDisabled ? "Roll this die first" : undefined,
      isDisabled,
      isDestructive: name === "remove",
      onPress: () => onAction(die, name),
    };
  });
  return (
    <ActionSheet overline="Die" title={describeDie(die)} actions={actions} onClose={onClose} />
  );
}
