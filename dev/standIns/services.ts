import type { DeviceStatus } from "@/domain/live";
import { clock } from "@/platform/clock";
import type { PlatformServices } from "@/services";
import { createStore } from "zustand/vanilla";

import { createMemoryStorage } from "./memoryStorage";
import { createSeededBytes } from "./seededBytes";

/** Services that touch neither the device nor the network. */
export function createStandInServices(overrides: Partial<PlatformServices> = {}): PlatformServices {
  return {
    fillRandomBytes: createSeededBytes(1),
    storage: createMemoryStorage(),
    clock,
    haptics: { playFeedback: () => {} },
    clipboard: { copyText: async () => true },
    files: { saveFile: async () => false, shareFile: async () => {}, pickFile: async () => null },
    shareText: async () => true,
    deviceStatus: createStore<DeviceStatus>(() => ({ isOnline: true, isForeground: true })),
    keepAwake: () => () => {},
    liveTransport: null,
    ...overrides,
  };
}
