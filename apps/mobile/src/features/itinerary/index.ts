export { EditItemScreen } from "./form/EditItemScreen";
export { NewItemScreen } from "./form/NewItemScreen";
export { formatContinuation, formatDayTitle, getDayCaption, listItemFacts } from "./format";
export { ItineraryScreen } from "./ItineraryScreen";
export { useItineraryLink } from "./useItineraryLink";
