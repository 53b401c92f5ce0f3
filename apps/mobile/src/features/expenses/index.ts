export { useTodayBudget, type TodayBudget } from "./queries";
