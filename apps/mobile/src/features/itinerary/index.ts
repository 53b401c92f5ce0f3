export { EditItemScreen } from "./form/EditItemScreen";
export { NewItemScreen } from "./form/NewItemScreen";
export { formatContinuation, formatDayTitle, listItemFacts } from "./format";
export { ItineraryScreen } from "./ItineraryScreen";
