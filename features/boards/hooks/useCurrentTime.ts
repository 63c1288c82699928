import { useEffect, useState } from "react";

import { useServices } from "@/services";

const UPDATE_INTERVAL_MS = 30_000;

/** Returns a time that is recent enough for texts such as "5 min ago" and "Today". */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getTime());
  useEffect(
    () => clock.startTimer(() => setCurrentTime(clock.getTime()), UPDATE_INTERVAL_MS),
    [clock, currentTime],
  );
  return currentTime;
}
