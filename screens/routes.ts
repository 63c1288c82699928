import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { RollStackParams } from "./rollRoutes";
import type { SimulateStackParams } from "./simulateRoutes";

export type TabParams = {
  Stats: undefined;
  Roll: NavigatorScreenParams<RollStackParams> | undefined;
  Simulate: NavigatorScreenParams<SimulateStackParams> | undefined;
};

export type TabScreenProps = BottomTabScreenProps<TabParams>;

export type RollScreenProps<Name extends keyof RollStackParams> = CompositeScreenProps<
  NativeStackScreenProps<RollStackParams, Name>,
  TabScreenProps
>;

export type SimulateScreenProps<Name extends keyof SimulateStackParams> = CompositeScreenProps<
  NativeStackScreenProps<SimulateStackParams, Name>,
  TabScreenProps
>;
