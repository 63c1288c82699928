import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { BoardScreen } from "@/screens/BoardScreen";
import { BoardsScreen } from "@/screens/BoardsScreen";
import { HistoryScreen } from "@/screens/HistoryScreen";
import { LiveScreen } from "@/screens/LiveScreen";
import type { RollStackParams } from "@/screens/rollRoutes";
import { SettingsScreen } from "@/screens/SettingsScreen";

import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<RollStackParams>();

export function RollStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Boards" component={BoardsScreen} />
      <Stack.Screen name="Board" component={BoardScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Live" component={LiveScreen} options={{ title: "Live session" }} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
