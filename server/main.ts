import { readConfig } from "./config";
import { startLiveServer } from "./liveServer";

async function runServer(): Promise<void> {
  const config = readConfig(process.env);
  const { port, stopServer } = await startLiveServer(config);
  const stopSignal = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  console.log(`Live server: ws://${config.host ?? "localhost"}:${port}`);

  await stopSignal;
  await stopServer();
  console.log("Live server stopped");
}

runServer().catch((error: Error) => {
  console.error(`Live server failed: ${error.message}`);
  process.exitCode = 1;
});
