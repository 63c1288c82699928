import { RandomSource } from "@/core/random";
import { LiveClient, parseServerMessage, type LiveTransport } from "@/domain/live";
import { clock } from "@/platform/clock";
import { createRelay, type Relay } from "@/server/relay";

import { MemoryTransport } from "./standIns/memoryTransport";
import { createSeededBytes } from "./standIns/seededBytes";

const GUEST_DELAY_MS = 2_000;

/** The sample guest answers each roll of the host with a roll of their own. */
function joinSampleGuest(relay: Relay, code: string): void {
  const transport = new MemoryTransport(relay, clock);
  const client = new LiveClient(
    transport,
    clock,
    { type: "join", code, nickname: "Rogue" },
    (event) => {
      const isHostRoll =
        event.type === "roll" &&
        event.payload.kind === "result" &&
        event.payload.rolledBy === event.from;
      if (isHostRoll) clock.startTimer(requestRoll, GUEST_DELAY_MS);
    },
  );

  function requestRoll(): void {
    client.sendMessage({
      type: "roll",
      payload: { kind: "request", command: { type: "rollAll" } },
    });
  }
}

/** A transport to a relay inside the app. A sample guest joins every session that is started. */
export function createDemoTransport(): LiveTransport {
  const relay = createRelay(clock, new RandomSource(createSeededBytes(3)));
  const transport = new MemoryTransport(relay, clock);
  return {
    connect: (listener) => transport.connect(listener),
    send: (text) => transport.send(text),
    onMessage: (listener) =>
      transport.onMessage((text) => {
        listener(text);
        const message = parseServerMessage(text);
        if (message?.type !== "welcome") return;
        clock.startTimer(() => joinSampleGuest(relay, message.code), GUEST_DELAY_MS);
      }),
  };
}
