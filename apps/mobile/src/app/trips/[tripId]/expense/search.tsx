export { ExpenseSearchScreen as default } from "@/features/expenses";
