import { createContext } from "react";
import { useStore } from "zustand";

import { useRequiredContext } from "@/services";

import type { SettingsState, SettingsStore } from "../settingsStore";

export const SettingsStoreContext = createContext<SettingsStore | null>(null);

export function useSettings<Slice>(selectSlice: (state: SettingsState) => Slice): Slice {
  return useStore(useRequiredContext(SettingsStoreContext, "SettingsStoreContext"), selectSlice);
}
