export { EventResults } from "./components/EventResults";
