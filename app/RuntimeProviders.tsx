import type { ReactNode } from "react";

import { BoardsStoreContext } from "@/features/boards";
import { EventsStoreContext } from "@/features/events";
import { LiveStoreContext } from "@/features/live";
import { SettingsStoreContext } from "@/features/settings";
import { ServicesContext } from "@/services";

import type { Runtime } from "./createRuntime";

export function RuntimeProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  return (
    <ServicesContext value={runtime.services}>
      <SettingsStoreContext value={runtime.settingsStore}>
        <BoardsStoreContext value={runtime.boardsStore}>
          <EventsStoreContext value={runtime.eventsStore}>
            <LiveStoreContext value={runtime.liveStore}>{children}</LiveStoreContext>
          </EventsStoreContext>
        </BoardsStoreContext>
      </SettingsStoreContext>
    </ServicesContext>
  );
}
