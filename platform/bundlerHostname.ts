import Constants from "expo-constants";

/** Returns the hostname of the development server that delivered the app. */
export function getBundlerHostname(): string {
  return (Constants.expoConfig?.hostUri ?? "localhost").replace(/:\d+$/, "");
}
