import { Header, Screen } from "@/components";
import { EventEditor } from "@/features/events";

import type { SimulateScreenProps } from "./routes";

export function EventEditorScreen({ navigation, route }: SimulateScreenProps<"EventEditor">) {
  const eventId = route.params?.eventId;
  return (
    <Screen>
      <Header
        overline="Event"
        title={eventId ? "Edit event" : "New event"}
        onBack={navigation.goBack}
      />
      <EventEditor
        eventId={eventId}
        onRun={(savedId) => navigation.popTo("Results", { eventId: savedId })}
      />
    </Screen>
  );
}
