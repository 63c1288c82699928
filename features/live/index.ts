export { SessionForm } from "./components/SessionForm";
export { SessionTable } from "./components/SessionTable";
export {
  LiveStoreContext,
  useHasSeat,
  useIsLiveSessionActive,
  useSharedBoardId,
} from "./hooks/useLive";
export { useSessionEndToast } from "./hooks/useSessionEndToast";
export { createLiveStore } from "./liveStore";
