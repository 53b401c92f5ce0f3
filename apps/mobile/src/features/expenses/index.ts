export { MemberBalanceScreen } from "./balances/MemberBalanceScreen";
export { ExpensesScreen } from "./ExpensesScreen";
export { EditExpenseScreen } from "./form/EditExpenseScreen";
export { NewExpenseScreen } from "./form/NewExpenseScreen";
export { buildExpensesQuery, prefetchLedger, useLedger, useTodayBudget, type TodayBudget } from "./queries";
export { ExpenseSearchScreen } from "./spending/ExpenseSearchScreen";
