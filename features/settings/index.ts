export { AboutCard } from "./components/AboutCard";
export { SettingsForm } from "./components/SettingsForm";
export { SettingsThemeProvider } from "./components/SettingsThemeProvider";
export { StorageUsageCard } from "./components/StorageUsageCard";
export { SettingsStoreContext, useSettings } from "./hooks/useSettings";
export { createSettingsStore } from "./settingsStore";
