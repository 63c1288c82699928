import type { StoreApi } from "zustand/vanilla";

import type { Clock } from "@/core/clock";
import type { FillRandomBytes, RandomSource } from "@/core/random";
import type { Scheduler } from "@/core/scheduler";
import type { KeyValueStorage } from "@/data/keyValueStorage";
import type { Persistence } from "@/data/persistence";
import type { DeviceStatus, LiveTransport } from "@/domain/live";

import type { Files } from "./files";

export type HapticFeedback = "roll" | "selection" | "refusal";

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface Clipboard {
  /** Resolves to false if the platform refuses. */
  copyText(text: string): Promise<boolean>;
}

/** Everything that an entry point passes to the root component. */
export interface PlatformServices {
  readonly fillRandomBytes: FillRandomBytes;
  readonly storage: KeyValueStorage;
  readonly clock: Clock;
  readonly haptics: Haptics;
  readonly clipboard: Clipboard;
  readonly files: Files;
  /** Opens the system's share sheet. Resolves to false if the platform has none. */
  readonly shareText: (text: string) => Promise<boolean>;
  readonly deviceStatus: StoreApi<DeviceStatus>;
  /** Stops the screen from locking until the returned function is called. */
  readonly keepAwake: () => () => void;
  /** Null in a build that has no server address. */
  readonly liveTransport: LiveTransport | null;
}

/** The platform services plus the app-wide singletons that are built on them. */
export interface Services extends PlatformServices {
  readonly random: RandomSource;
  readonly scheduler: Scheduler;
  readonly persistence: Persistence;
}
