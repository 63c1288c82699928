import { RandomSource } from "@/core/random";
import { createScheduler } from "@/core/scheduler";
import { createPersistence } from "@/data/persistence";
import { createBoardsStore } from "@/features/boards";
import { createEventsStore } from "@/features/events";
import { createLiveStore } from "@/features/live";
import { createSettingsStore } from "@/features/settings";
import type { PlatformServices, Services } from "@/services";

export type Runtime = ReturnType<typeof createRuntime>;

/** Builds the services and stores of one running app from its platform services. */
export function createRuntime(platform: PlatformServices) {
  const persistence = createPersistence(platform.storage, platform.clock);
  const settingsStore = createSettingsStore({ persistence });
  const services: Services = {
    ...platform,
    persistence,
    random: new RandomSource(platform.fillRandomBytes),
    scheduler: createScheduler(platform.clock),
    haptics: {
      playFeedback(feedback) {
        const { isHapticsEnabled } = settingsStore.getState().settings;
        if (isHapticsEnabled) platform.haptics.playFeedback(feedback);
      },
    },
  };
  const boardsStore = createBoardsStore(services);
  const eventsStore = createEventsStore(services);
  const liveStore = createLiveStore(services, boardsStore);

  async function loadStores(): Promise<void> {
    await Promise.all([
      settingsStore.getState().loadSettings(),
      boardsStore.getState().loadBoards(),
      eventsStore.getState().loadEvents(),
    ]);
    void persistence.measureUnreadValues();
  }

  return { services, settingsStore, boardsStore, eventsStore, liveStore, loadStores };
}
