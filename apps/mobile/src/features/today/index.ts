export { TodayPanel } from "./TodayPanel";
