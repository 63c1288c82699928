import { createContext } from "react";
import { useStore } from "zustand";

import { isSessionActive } from "@/domain/live";
import { useRequiredContext } from "@/services";

import type { LiveState, LiveStore } from "../liveStore";

export const LiveStoreContext = createContext<LiveStore | null>(null);

export function useLive<Slice>(selectSlice: (state: LiveState) => Slice): Slice {
  return useStore(useRequiredContext(LiveStoreContext, "LiveStoreContext"), selectSlice);
}

export function useIsLiveSessionActive(): boolean {
  return useLive(({ session }) => isSessionActive(session));
}

/** Returns the id of the board that this device is hosting, or null. */
export function useSharedBoardId(): string | null {
  return useLive(({ session, localBoardId }) => (isSessionActive(session) ? localBoardId : null));
}

/** True from the server's first welcome until the session ends. */
export function useHasSeat(): boolean {
  return useLive(({ session }) => isSessionActive(session) && session.code !== null);
}
