import { RandomSource } from "@/core/random";
import { ManualClock } from "@/dev/standIns/manualClock";
import { createSeededBytes } from "@/dev/standIns/seededBytes";
import { HEARTBEAT_INTERVAL_MS } from "@/domain/live";
import { createRelay } from "@/server/relay";

/** A relay on a manual clock, with clients that exchange raw protocol messages synchronously. */
export function createTestRelay() {
  const clock = new ManualClock();
  const relay = createRelay(clock, new RandomSource(createSeededBytes(1)));

  function connectClient(address = "first") {
    const client = {
      messages: [],
      isOpen: true,
      send: (message) => handler.handleFrame(JSON.stringify(message)),
      sendFrame: (text) => handler.handleFrame(text),
      disconnect: () => handler.handleClose(),
      getMessages: (type) => client.messages.filter((message) => message.type === type),
      getErrorReason: () => client.getMessages("error")[0]?.reason,
    };
    const handler = relay.acceptSocket({
      address,
      send: (text) => client.messages.push(JSON.parse(text)),
      close: () => (client.isOpen = false),
    });
    return client;
  }

  /** Sends `handshake`, and then heartbeats for as long as the connection is open. */
  function enterSession(handshake, address) {
    const client = connectClient(address);
    const scheduleHeartbeat = () =>
      clock.startTimer(() => {
        client.send({ type: "heartbeat", lastSeq: 0 });
        if (client.isOpen) scheduleHeartbeat();
      }, HEARTBEAT_INTERVAL_MS);
    client.send(handshake);
    scheduleHeartbeat();
    return client;
  }

  const host = enterSession({ type: "start" });
  const { code } = host.messages[0];
  return {
    clock,
    relay,
    host,
    code,
    connectClient,
    enterSession,
    joinGuest: (nickname = "Rogue") => enterSession({ type: "join", code, nickname }),
    resumeClient: (client, lastSeq = 0) =>
      enterSession({ type: "resume", code, token: client.messages[0].token, lastSeq }),
  };
}
