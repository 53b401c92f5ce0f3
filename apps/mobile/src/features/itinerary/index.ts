export { ItineraryScreen } from "./ItineraryScreen";
