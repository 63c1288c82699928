import { createStore, type StoreApi } from "zustand/vanilla";

import { settingsCodec } from "@/data/settingsCodec";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";
import type { Services } from "@/services";

const DOCUMENT_ID = "app";

export interface SettingsState {
  readonly settings: Settings;
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ persistence }: Pick<Services, "persistence">): SettingsStore {
  return createStore<SettingsState>((set, get, store) => ({
    settings: DEFAULT_SETTINGS,

    loadSettings: () =>
      persistence.syncCollection(settingsCodec, {
        getDocuments: () => ({ [DOCUMENT_ID]: get().settings }),
        setDocuments: (documents) => set({ settings: documents[DOCUMENT_ID] ?? DEFAULT_SETTINGS }),
        subscribe: store.subscribe,
      }),

    updateSettings: (changes) => set({ settings: { ...get().settings, ...changes } }),
  }));
}
