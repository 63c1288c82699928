import { existsSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions } from "@playwright/test";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? "")
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset, and PATH has none of: ${EXECUTABLE_NAMES.join(", ")}`);
  }
  return executablePath;
}

/** Launch options for the browser tests and benchmarks. */
export function getChromiumOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ["--disable-quic", "--disable-gpu"] };
}
