import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type DocumentTitleOptions,
  type LinkingOptions,
} from "@react-navigation/native";
import { Platform } from "react-native";

import { useTapGuard } from "@/components";
import { useIsLiveSessionActive, useSessionEndToast } from "@/features/live";
import { ROLL_STACK_PATHS } from "@/screens/rollRoutes";
import type { TabParams } from "@/screens/routes";
import { SIMULATE_STACK_PATHS } from "@/screens/simulateRoutes";
import { StatsScreen } from "@/screens/StatsScreen";
import { useUnloadPrompt } from "@/screens/unsavedChanges/useUnloadPrompt";
import { useTheme } from "@/theme";

import { RollStack } from "./RollStack";
import { SimulateStack } from "./SimulateStack";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParams>();

/** URLs make Back and reload work in a browser. The phone app takes no links. */
const LINKING: LinkingOptions<TabParams> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  config: {
    screens: {
      Stats: "stats",
      Roll: { initialRouteName: "Boards", screens: ROLL_STACK_PATHS },
      Simulate: { initialRouteName: "Events", screens: SIMULATE_STACK_PATHS },
    },
  },
};

const DOCUMENT_TITLE: DocumentTitleOptions = {
  formatter: (options, route) => `${options?.title ?? route?.name} · Pipwright`,
};

const HOME_STATE = { routes: [{ name: "Roll" }] };

/** With `shouldStartAtHome`, a browser's URL does not choose the first screen. */
export function RootNavigator({ shouldStartAtHome }: { shouldStartAtHome: boolean }) {
  useSessionEndToast();
  useUnloadPrompt(useIsLiveSessionActive());
  const guardLastTap = useTapGuard();
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.backgroundBottom },
  };

  return (
    <NavigationContainer
      theme={theme}
      initialState={shouldStartAtHome ? HOME_STATE : undefined}
      linking={LINKING}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={guardLastTap}
    >
      <Tabs.Navigator
        initialRouteName="Roll"
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Stats" component={StatsScreen} />
        <Tabs.Screen name="Roll" component={RollStack} />
        <Tabs.Screen name="Simulate" component={SimulateStack} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
