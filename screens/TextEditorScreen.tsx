import { Header, Screen } from "@/components";
import { EventTextForm, useEvent, useEventText } from "@/features/events";

import type { SimulateScreenProps } from "./routes";
import { UnsavedChangesGuard } from "./unsavedChanges/UnsavedChangesGuard";

export function TextEditorScreen({ navigation, route }: SimulateScreenProps<"TextEditor">) {
  const { eventId, text: draftText } = route.params ?? {};
  const event = useEvent(eventId);
  const { text, hasChanges, setText } = useEventText(event, draftText);
  return (
    <Screen>
      <Header
        overline="Text editor"
        title={event || draftText ? "Edit as text" : "Import text"}
        onBack={navigation.goBack}
      />
      <EventTextForm
        text={text}
        sourceEvent={event}
        onChangeText={setText}
        onSaved={() => navigation.popTo("Events")}
      />
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}
