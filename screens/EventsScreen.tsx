import { Header, ModeToggle, PrimaryButton, Screen } from "@/components";
import { EventList } from "@/features/events";

import type { SimulateScreenProps } from "./routes";

export function EventsScreen({ navigation }: SimulateScreenProps<"Events">) {
  return (
    <Screen>
      <Header overline="Pipwright" title="Events" />
      <ModeToggle mode="simulate" onSwitch={() => navigation.navigate("Roll")} />
      <EventList
        onOpenEvent={(eventId) => navigation.navigate("Results", { eventId })}
        onEditEvent={(eventId) => navigation.navigate("EventEditor", { eventId })}
      />
      <PrimaryButton label="New event" onPress={() => navigation.navigate("EventEditor")} />
    </Screen>
  );
}
