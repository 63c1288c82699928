import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ICON_FONT, SheetProvider, TapGuardProvider, ToastProvider } from "@/components";
import { SettingsThemeProvider } from "@/features/settings";
import type { PlatformServices } from "@/services";
import { TEXT_FONTS } from "@/theme";

import { ErrorBoundary } from "./ErrorBoundary";
import { FailureScreen } from "./FailureScreen";
import { RootNavigator } from "./navigation/RootNavigator";
import { RuntimeProviders } from "./RuntimeProviders";
import { SystemBars } from "./SystemBars";
import { useRuntime } from "./useRuntime";

export function App({ services }: { services: PlatformServices }) {
  const [areFontsLoaded, fontError] = useFonts({ ...TEXT_FONTS, ...ICON_FONT });
  const { runtime, status, retryLoading } = useRuntime(services);
  const isLoading = status === "loading" || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeProviders runtime={runtime}>
          <SettingsThemeProvider>
            <SystemBars />
            <TapGuardProvider>
              <ToastProvider>
                <SheetProvider>
                  {status === "ready" ? (
                    <ErrorBoundary>
                      {(hasRecovered) => <RootNavigator shouldStartAtHome={hasRecovered} />}
                    </ErrorBoundary>
                  ) : (
                    <FailureScreen
                      title="Storage could not be opened"
                      message="Nothing was changed. Check that this device has free space and allows storage."
                      actionLabel="Try again"
                      onAction={retryLoading}
                    />
                  )}
                </SheetProvider>
              </ToastProvider>
            </TapGuardProvider>
          </SettingsThemeProvider>
        </RuntimeProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
