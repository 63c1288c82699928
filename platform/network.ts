import { addEventListener, configure, refresh } from "@react-native-community/netinfo";
import { AppState } from "react-native";

export function subscribeToNetwork(listener: (isOnline: boolean) => void): void {
  // By default NetInfo tests reachability by polling a third-party address.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ isConnected }) => listener(isConnected !== false));
  // iOS reports no network change to an app in the background.
  AppState.addEventListener("change", () => void refresh());
}
