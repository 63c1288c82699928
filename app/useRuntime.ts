import { useEffect, useState } from "react";

import type { PlatformServices } from "@/services";

import { createRuntime } from "./createRuntime";

/** Creates the runtime and loads its stores. No screen may use them before "ready". */
export function useRuntime(platform: PlatformServices) {
  const [runtime, setRuntime] = useState(() => createRuntime(platform));
  const [status, setStatus] = useState<"loading" | "ready" | "failed">("loading");

  useEffect(() => {
    runtime.loadStores().then(
      () => setStatus("ready"),
      () => setStatus("failed"),
    );
  }, [runtime]);

  return { runtime, status, retryLoading: () => setRuntime(createRuntime(platform)) };
}
