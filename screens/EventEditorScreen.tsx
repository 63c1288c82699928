import { Button, Header, IconButton, Screen, useToast } from "@/components";
import { EventForm, ExamplesButton, RunButton, useEventEditor } from "@/features/events";

import { NotFoundScreen } from "./NotFoundScreen";
import type { SimulateScreenProps } from "./routes";
import { UnsavedChangesGuard } from "./unsavedChanges/UnsavedChangesGuard";

export function EventEditorScreen({ navigation, route }: SimulateScreenProps<"EventEditor">) {
  const { eventId, exampleName } = route.params ?? {};
  const editor = useEventEditor(eventId, exampleName);
  const { draft, validDraft, hasChanges } = editor;
  const showToast = useToast();
  if (editor.isEventMissing) return <NotFoundScreen subject="event" onBack={navigation.goBack} />;

  function handleSave() {
    if (!validDraft) return;
    validDraft.saveEvent();
    showToast("Event saved");
    navigation.popTo("Events");
  }

  function handleRun() {
    if (validDraft) navigation.popTo("Results", { eventId: validDraft.saveEvent() });
  }

  return (
    <Screen>
      <Header
        overline="Event"
        title={eventId ? "Edit event" : "New event"}
        onBack={navigation.goBack}
      >
        <IconButton
          icon="document-text-outline"
          label="Edit as text"
          disabled={!validDraft}
          onPress={() => navigation.navigate("TextEditor", { eventId, text: validDraft?.text })}
        />
        <Button label="Save" disabled={!validDraft} onPress={handleSave} />
      </Header>
      <EventForm draft={draft} onChange={editor.updateDraft}>
        {!eventId && !hasChanges && <ExamplesButton onSelect={editor.resetDraft} />}
      </EventForm>
      <RunButton draft={draft} onPress={handleRun} />
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}
