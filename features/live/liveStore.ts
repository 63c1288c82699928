import { createStore, type StoreApi } from "zustand/vanilla";

import { applyCommand, type Board, type CommandRefusal, type RollCommand } from "@/domain/boards";
import {
  applyEvent,
  DEFAULT_HOST_NICKNAME,
  IDLE_SESSION,
  isSessionActive,
  LiveClient,
  type Handshake,
  type LiveSession,
} from "@/domain/live";
import type { BoardsStore } from "@/features/boards";
import type { Services } from "@/services";

import { createGuestHandler, createHostHandler, type RoleHandler } from "./roles";

export interface LiveState {
  readonly session: LiveSession;
  /** The board that this device hosts or hosted, or a guest's copy once the session has ended. */
  readonly localBoardId: string | null;
  /** A blank `nickname` stands for the default one. */
  startSession(board: Board, nickname: string): void;
  joinSession(code: string, nickname: string): void;
  /** Asks the host for a roll. Returns the refusal instead if the shared board allows none. */
  requestRoll(command: RollCommand): CommandRefusal | null;
  leaveSession(): void;
  dismissClosedSession(): void;
}

export type LiveStore = StoreApi<LiveState>;

type LiveServices = Pick<
  Services,
  "liveTransport" | "clock" | "random" | "deviceStatus" | "keepAwake"
>;

export function createLiveStore(services: LiveServices, boardsStore: BoardsStore): LiveStore {
  const { liveTransport, clock, random, deviceStatus, keepAwake } = services;
  let activeClient: LiveClient | null = null;

  return createStore<LiveState>((set, get) => {
    function saveGuestBoard(): void {
      const { role, board } = get().session;
      if (role === "host" || !board) return;
      set({ localBoardId: boardsStore.getState().addBoard(board.name, board.dice) });
    }

    function openSession(
      handshake: Handshake,
      localBoardId: string | null,
      createRoleHandler: (client: LiveClient) => RoleHandler,
    ): void {
      if (!liveTransport || activeClient) return;
      const role = handshake.type === "start" ? "host" : "guest";
      set({ session: { ...IDLE_SESSION, state: "connecting", role }, localBoardId });

      const client = new LiveClient(liveTransport, clock, handshake, (event) => {
        set({ session: applyEvent(get().session, event) });
        handleRoleEvent(event);
        if (event.type !== "end") return;
        activeClient = null;
        unsubscribeFromStatus();
        allowSleep();
        saveGuestBoard();
      });
      activeClient = client;
      const handleRoleEvent = createRoleHandler(client);
      const unsubscribeFromStatus = deviceStatus.subscribe((status) =>
        client.handleStatusChange(status),
      );
      const allowSleep = keepAwake();
    }

    return {
      session: IDLE_SESSION,
      localBoardId: null,

      startSession(initialBoard, nicknameText) {
        const nickname = nicknameText.trim() || DEFAULT_HOST_NICKNAME;
        openSession({ type: "start", nickname }, initialBoard.id, (client) =>
          createHostHandler(client, { boardsStore, initialBoard, nickname }),
        );
      },

      joinSession: (code, nickname) =>
        openSession({ type: "join", code, nickname }, null, createGuestHandler),

      requestRoll(command) {
        // A dry run: its values are discarded, because only the host's roll counts.
        const result = applyCommand(get().session.board?.dice ?? [], command, random);
        if (result.status === "refused") return result.refusal;
        activeClient?.sendMessage({ type: "roll", payload: { kind: "request", command } });
        return null;
      },

      leaveSession: () => activeClient?.leaveSession(),

      dismissClosedSession() {
        if (!isSessionActive(get().session)) set({ session: IDLE_SESSION, localBoardId: null });
      },
    };
  });
}
