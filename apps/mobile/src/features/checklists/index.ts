export { ChecklistsScreen } from "./ChecklistsScreen";
export { NewChecklistScreen } from "./NewChecklistScreen";
export { buildChecklistsQuery } from "./queries";
