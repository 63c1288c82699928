import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const LOCK_TAG = "live-session";

/** A browser may refuse the lock, for example on plain HTTP. The session works without it. */
function ignoreRefusal(): void {}

export function keepAwake(): () => void {
  const activation = activateKeepAwakeAsync(LOCK_TAG).catch(ignoreRefusal);
  return () => void activation.then(() => deactivateKeepAwake(LOCK_TAG)).catch(ignoreRefusal);
}
