import { randomFillSync } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";

import { WebSocketServer, type WebSocket } from "ws";

import type { Clock } from "@/core/clock";
import { RandomSource } from "@/core/random";

import type { ServerConfig } from "./config";
import type { ClientSocket } from "./connection";
import {
  CONTROL_FRAME_RATE,
  IDLE_TIMEOUT_MS,
  MAX_BUFFERED_BYTES,
  MAX_CONNECTION_COUNT,
  MAX_MESSAGE_BYTES,
} from "./limits";
import { RateLimiter } from "./rateLimiter";
import { createRelay } from "./relay";

/** How long a client has to complete the closing handshake. */
const CLOSE_TIMEOUT_MS = 1_000;

/** Its timers do not keep a stopped server's process alive. */
const clock: Clock = {
  getTime: Date.now,
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs).unref();
    return () => clearTimeout(timer);
  },
};

function getClientAddress(request: IncomingMessage, isBehindProxy: boolean): string {
  // The proxy appends the last entry. Earlier ones come from the client and may be forged.
  const forwardedAddress = String(request.headers["x-forwarded-for"] ?? "")
    .split(",")
    .at(-1);
  return (isBehindProxy && forwardedAddress?.trim()) || String(request.socket.remoteAddress);
}

function createClientSocket(socket: WebSocket, address: string): ClientSocket {
  return {
    address,
    send(text) {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else socket.send(text);
    },
    close() {
      socket.close();
      clock.startTimer(() => socket.terminate(), CLOSE_TIMEOUT_MS);
    },
  };
}

export async function startLiveServer({ host, port, isBehindProxy }: ServerConfig) {
  const relay = createRelay(clock, new RandomSource(randomFillSync));
  const controlFrameLimiter = new RateLimiter<WebSocket>(clock, CONTROL_FRAME_RATE);

  const httpServer = createServer((request, response) => {
    if (request.url !== "/health") return response.writeHead(404).end();
    response.writeHead(200, { "content-type": "application/json" });
    response.end(JSON.stringify({ status: "ok", sessionCount: relay.countRooms() }));
  });
  httpServer.maxConnections = MAX_CONNECTION_COUNT;
  httpServer.timeout = IDLE_TIMEOUT_MS;
  await once(httpServer.listen(port, host), "listening");

  const socketServer = new WebSocketServer({ server: httpServer, maxPayload: MAX_MESSAGE_BYTES });
  socketServer.on("connection", (socket, request) => {
    const address = getClientAddress(request, isBehindProxy);
    const { handleFrame, handleClose } = relay.acceptSocket(createClientSocket(socket, address));
    const handleControlFrame = () => {
      if (!controlFrameLimiter.consumeQuota(socket)) socket.terminate();
    };
    socket.on("message", (data, isBinary) => handleFrame(isBinary ? null : data.toString()));
    socket.on("ping", handleControlFrame).on("pong", handleControlFrame);
    // Without an "error" listener, one malformed frame would end the process.
    socket.on("close", handleClose).on("error", handleClose);
  });

  async function stopServer(): Promise<void> {
    relay.closeRooms();
    socketServer.close();
    clock.startTimer(
      () => socketServer.clients.forEach((socket) => socket.terminate()),
      CLOSE_TIMEOUT_MS,
    );
    httpServer.close().closeAllConnections();
    await once(httpServer, "close");
  }

  return { port: (httpServer.address() as AddressInfo).port, stopServer };
}
