import { useIsFocused } from "@react-navigation/native";

import { Header, IconButton, Screen } from "@/components";
import { useEvent } from "@/features/events";
import { EventResults } from "@/features/results";

import { NotFoundScreen } from "./NotFoundScreen";
import type { SimulateScreenProps } from "./routes";

export function ResultsScreen({ navigation, route }: SimulateScreenProps<"Results">) {
  const { eventId } = route.params;
  const event = useEvent(eventId);
  const isFocused = useIsFocused();
  if (!event) return <NotFoundScreen subject="event" onBack={navigation.goBack} />;
  return (
    <Screen>
      <Header overline="Results" title={event.name} onBack={navigation.goBack}>
        <IconButton
          icon="create-outline"
          label="Edit event"
          onPress={() => navigation.navigate("EventEditor", { eventId })}
        />
      </Header>
      <EventResults key={`${eventId} ${event.updatedAt}`} event={event} isFocused={isFocused} />
    </Screen>
  );
}
