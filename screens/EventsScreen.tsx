import { Button, Header, IconButton, ModeToggle, PrimaryButton, Screen } from "@/components";
import { EventList } from "@/features/events";
import { useScreenSize } from "@/theme";

import type { SimulateScreenProps } from "./routes";

export function EventsScreen({ navigation }: SimulateScreenProps<"Events">) {
  const ImportButton = useScreenSize().isNarrow ? IconButton : Button;
  return (
    <Screen>
      <Header overline="Pipwright" title="Events">
        <ImportButton
          icon="download-outline"
          label="Import text"
          onPress={() => navigation.navigate("TextEditor")}
        />
      </Header>
      <ModeToggle mode="simulate" onSwitch={() => navigation.navigate("Roll")} />
      <EventList
        onOpenEvent={(eventId) => navigation.navigate("Results", { eventId })}
        onEditEvent={(eventId) => navigation.navigate("EventEditor", { eventId })}
        onEditText={(eventId) => navigation.navigate("TextEditor", { eventId })}
        onOpenExample={(exampleName) => navigation.navigate("EventEditor", { exampleName })}
      />
      <PrimaryButton label="New event" onPress={() => navigation.navigate("EventEditor")} />
    </Screen>
  );
}
