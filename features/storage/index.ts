export { StorageBanner } from "./components/StorageBanner";
