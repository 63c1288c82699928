import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";

import { ConfirmSheet } from "@/components";

import { useUnloadPrompt } from "./useUnloadPrompt";

/**
 * Asks before its screen is removed with unsaved changes. `popTo` is exempt: the editors use it,
 * and only it, to leave after saving.
 */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  useUnloadPrompt(hasChanges);
  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === "POP_TO") navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="Your changes to this event are not saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
