import { ActionSheet, ConfirmSheet, useToast } from "@/components";
import type { SimEvent } from "@/domain/events";
import { createCopyName } from "@/domain/names";

import { ExportEventSheet } from "./ExportEventSheet";
import { useEvents } from "../hooks/useEvents";

export type EventMenuStep = "actions" | "export" | "delete";

interface EventMenuProps {
  event: SimEvent;
  step: EventMenuStep;
  onChangeStep: (step: EventMenuStep) => void;
  onEdit: () => void;
  onEditText: () => void;
  onClose: () => void;
}

/** The actions of one event in the list, and the sheets that they lead to. */
export function EventMenu({
  event,
  step,
  onChangeStep,
  onEdit,
  onEditText,
  onClose,
}: EventMenuProps) {
  const saveEvent = useEvents((state) => state.saveEvent);
  const deleteEvent = useEvents((state) => state.deleteEvent);
  const showToast = useToast();

  function duplicateEvent() {
    const name = createCopyName(event.name);
    saveEvent({ ...event, name });
    showToast(`Added ${name}`);
  }

  if (step === "export") return <ExportEventSheet event={event} onClose={onClose} />;
  if (step === "delete") {
    return (
      <ConfirmSheet
        title={`Delete ${event.name}?`}
        message="The event and its last result are deleted for good."
        confirmLabel="Delete event"
        onConfirm={() => deleteEvent(event.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <ActionSheet
      overline="Event"
      title={event.name}
      onClose={onClose}
      actions={[
        { label: "Edit", icon: "create-outline", onPress: onEdit },
        { label: "Edit as text", icon: "document-text-outline", onPress: onEditText },
        { label: "Duplicate", icon: "copy-outline", onPress: duplicateEvent },
        { label: "Export/share", icon: "share-outline", onPress: () => onChangeStep("export") },
        {
          label: "Delete",
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => onChangeStep("delete"),
        },
      ]}
    />
  );
}
