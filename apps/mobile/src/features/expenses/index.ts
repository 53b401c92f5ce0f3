export { MemberBalanceScreen } from "./balances/MemberBalanceScreen";
export { ExpensesScreen } from "./ExpensesScreen";
export { EditExpenseScreen } from "./form/EditExpenseScreen";
export { NewExpenseScreen } from "./form/NewExpenseScreen";
export { prefetchLedger, useLedger, useTodayBudget, type TodayBudget } from "./queries";
export { ExpenseSearchScreen } from "./spending/ExpenseSearchScreen";
