export { LiveStoreContext, useIsLiveSessionActive, useSharedBoardId } from "./hooks/useLive";
export { createLiveStore } from "./liveStore";
