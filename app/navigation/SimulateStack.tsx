import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { EventEditorScreen } from "@/screens/EventEditorScreen";
import { EventsScreen } from "@/screens/EventsScreen";
import { ResultsScreen } from "@/screens/ResultsScreen";
import type { SimulateStackParams } from "@/screens/simulateRoutes";
import { TextEditorScreen } from "@/screens/TextEditorScreen";
import { WhatIfScreen } from "@/screens/WhatIfScreen";

import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<SimulateStackParams>();

/** Without an id, navigating to another event would reuse the open editor and its draft. */
function getEditorId({ params }: { params?: { eventId?: string } }): string | undefined {
  return params?.eventId;
}

export function SimulateStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Events" component={EventsScreen} />
      <Stack.Screen
        name="EventEditor"
        component={EventEditorScreen}
        getId={getEditorId}
        options={{ title: "Event editor" }}
      />
      <Stack.Screen
        name="TextEditor"
        component={TextEditorScreen}
        getId={getEditorId}
        options={{ title: "Text editor" }}
      />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="WhatIf" component={WhatIfScreen} options={{ title: "What if" }} />
    </Stack.Navigator>
  );
}
