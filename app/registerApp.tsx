import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";

import type { PlatformServices } from "@/services";

import { App } from "./App";

/** Starts the app with the services of an entry point. */
export function registerApp(services: PlatformServices): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
