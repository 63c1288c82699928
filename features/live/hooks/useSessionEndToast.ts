import { useEffect } from "react";

import { useToast } from "@/components";

import { useLive } from "./useLive";

/** Tells the user, on whichever screen they are, that their session ended without their leaving. */
export function useSessionEndToast(): void {
  const showToast = useToast();
  const hasEnded = useLive(
    ({ session: { state, code, endReason } }) =>
      state === "closed" && code !== null && endReason !== "left",
  );
  useEffect(() => {
    if (hasEnded) showToast("The live session has ended");
  }, [hasEnded, showToast]);
}
