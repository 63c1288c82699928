import { spawn } from "node:child_process";
import { on, once } from "node:events";

import { range } from "d3-array";
import { WebSocket } from "ws";

import { BOARD, DIE, ROLL_RESULT } from "@/test/support/liveMessages";

import { ATTEMPT_RATE, CONTROL_FRAME_RATE, HOST_MESSAGE_RATE, MAX_MESSAGE_BYTES } from "./limits";
import { startLiveServer } from "./liveServer";

const LOOPBACK_HOST = "127.0.0.1";

async function connectClient(port, headers = {}) {
  const socket = new WebSocket(`ws://${LOOPBACK_HOST}:${port}`, { headers });
  const frames = on(socket, "message");
  const closeCode = new Promise((resolve) => socket.on("close", resolve));
  await once(socket, "open");

  const readMessage = async () => JSON.parse((await frames.next()).value[0]);

  /** Sends `message`, and skips replies until one has a type among `replyTypes`. */
  async function request(message, ...replyTypes) {
    socket.send(JSON.stringify(message));
    for (;;) {
      const reply = await readMessage();
      if (replyTypes.includes(reply.type)) return reply;
    }
  }

  return { socket, closeCode, readMessage, request };
}

async function startSession(port) {
  const [host, guest] = await Promise.all([connectClient(port), connectClient(port)]);
  const { code } = await host.request({ type: "start" }, "welcome");
  await guest.request({ type: "join", code, nickname: "Rogue" }, "join");
  return { host, guest };
}

describe("over real sockets", () => {
  let server;

  async function startServer(isBehindProxy = false) {
    server = await startLiveServer({ host: LOOPBACK_HOST, port: 0, isBehindProxy });
    return server.port;
  }

  afterEach(() => server.stopServer());

  test("GET /health reports the number of sessions", async () => {
    const port = await startServer();
    await startSession(port);

    const response = await fetch(`http://${LOOPBACK_HOST}:${port}/health`);

    expect(await response.json()).toEqual({ status: "ok", sessionCount: 1 });
  });

  test("a binary frame gets an error", async () => {
    const client = await connectClient(await startServer());

    client.socket.send(Buffer.from('{"type":"start"}'));

    expect(await client.readMessage()).toEqual({ type: "error", reason: "invalidMessage" });
  });

  test.each([
    ["a message over 64 KiB", 1009, (socket) => socket.send("x".repeat(MAX_MESSAGE_BYTES + 1))],
    ["invalid UTF-8", 1007, (socket) => socket.send(Buffer.from([0xff]), { binary: false })],
    [
      "a ping flood",
      1006,
      (socket) => range(CONTROL_FRAME_RATE.maxCount + 1).forEach(() => socket.ping()),
    ],
  ])("%s closes only its own socket, with code %i", async (_, expectedCode, sendFrames) => {
    const port = await startServer();
    const { host, guest } = await startSession(port);
    const client = await connectClient(port);

    sendFrames(client.socket);

    expect(await client.closeCode).toBe(expectedCode);
    await host.request({ type: "roll", id: 1, payload: ROLL_RESULT }, "roll");
    expect(await guest.readMessage()).toMatchObject({ payload: ROLL_RESULT });
  });

  test("a guest who never reads is disconnected", async () => {
    const { host, guest } = await startSession(await startServer());
    const payload = { ...BOARD, dice: range(200).map((id) => ({ ...DIE, id })) };
    guest.socket.pause();

    let reply;
    for (let id = 1; id < HOST_MESSAGE_RATE.maxCount && reply?.type !== "presence"; id++) {
      // The heartbeats rule out the idle timeout as the cause.
      if (id % 100 === 0) guest.socket.send('{"type":"heartbeat","lastSeq":0}');
      reply = await host.request({ type: "board", id, payload }, "board", "presence");
    }
    guest.socket.terminate();

    expect(reply.payload.participants[1]).toMatchObject({ nickname: "Rogue", isConnected: false });
  });

  test.each([
    ["is ignored by default", false, (index) => `client-${index}`, "error"],
    ["separates clients behind a proxy", true, (index) => `client-${index}`, "welcome"],
    ["cannot be forged through a proxy", true, (index) => `forged-${index}, client`, "error"],
  ])("X-Forwarded-For %s", async (_, isBehindProxy, createHeader, expectedType) => {
    const port = await startServer(isBehindProxy);

    let reply;
    for (const index of range(ATTEMPT_RATE.maxCount + 1)) {
      const client = await connectClient(port, { "x-forwarded-for": createHeader(index) });
      reply = await client.request({ type: "start" }, "welcome", "error");
    }

    expect(reply.type).toBe(expectedType);
  });
});

describe("as a process", () => {
  async function playAndTerminate() {
    const env = { ...process.env, HOST: LOOPBACK_HOST, PORT: "0" };
    const child = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], { env });
    let output = "";
    for (const stream of [child.stdout, child.stderr])
      stream.on("data", (chunk) => (output += chunk));
    await once(child.stdout, "data");
    const port = output.match(/:(\d+)/)[1];
    const { host, guest } = await startSession(port);
    await host.request({ type: "roll", id: 1, payload: ROLL_RESULT }, "roll");
    await guest.readMessage();

    child.kill("SIGTERM");
    const [exitCode] = await once(child, "close");
    return { port, exitCode, output, lastMessage: await guest.readMessage() };
  }

  test("SIGTERM closes every session and exits with code 0", async () => {
    expect(await playAndTerminate()).toMatchObject({
      exitCode: 0,
      lastMessage: { type: "close", payload: { reason: "serverStopped" } },
    });
  });

  test("the log holds only the start and the stop", async () => {
    const { port, output } = await playAndTerminate();

    expect(output).toBe(`Live server: ws://${LOOPBACK_HOST}:${port}\nLive server stopped\n`);
  });
});
