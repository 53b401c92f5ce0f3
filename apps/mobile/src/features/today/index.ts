export { prefetchToday } from "./prefetch";
export { TodayPanel } from "./TodayPanel";
