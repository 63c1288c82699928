import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import { IconButton, Screen } from "@/components";
import { ExportEventSheet, useEvent } from "@/features/events";
import { EventHeader, EventResults } from "@/features/results";

import { NotFoundScreen } from "./NotFoundScreen";
import type { SimulateScreenProps } from "./routes";

export function ResultsScreen({ navigation, route }: SimulateScreenProps<"Results">) {
  const { eventId } = route.params;
  const event = useEvent(eventId);
  const isFocused = useIsFocused();
  const [isExportOpen, setIsExportOpen] = useState(false);
  if (!event) return <NotFoundScreen subject="event" onBack={navigation.goBack} />;
  return (
    <Screen>
      <EventHeader event={event} onBack={navigation.goBack}>
        <IconButton
          icon="create-outline"
          label="Edit event"
          onPress={() => navigation.navigate("EventEditor", { eventId })}
        />
        <IconButton
          icon="share-outline"
          label="Export/share"
          onPress={() => setIsExportOpen(true)}
        />
      </EventHeader>
      <EventResults
        event={event}
        isFocused={isFocused}
        onOpenWhatIf={() => navigation.navigate("WhatIf", { eventId })}
      />
      {isExportOpen && <ExportEventSheet event={event} onClose={() => setIsExportOpen(false)} />}
    </Screen>
  );
}
