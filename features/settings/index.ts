export { SettingsThemeProvider } from "./components/SettingsThemeProvider";
export { SettingsStoreContext, useSettings } from "./hooks/useSettings";
export { createSettingsStore } from "./settingsStore";
