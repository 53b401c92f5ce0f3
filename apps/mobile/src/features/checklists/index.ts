export { ChecklistsScreen } from "./ChecklistsScreen";
export { NewChecklistScreen } from "./NewChecklistScreen";
