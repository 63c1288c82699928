export { StatsOverview } from "./components/StatsOverview";
