import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { BoardScreen } from "@/screens/BoardScreen";
import { BoardsScreen } from "@/screens/BoardsScreen";
import type { RollStackParams } from "@/screens/rollRoutes";

import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<RollStackParams>();

export function RollStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Boards" component={BoardsScreen} />
      <Stack.Screen name="Board" component={BoardScreen} />
    </Stack.Navigator>
  );
}
