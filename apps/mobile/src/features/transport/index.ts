export { JourneyScreen, type JourneyParams } from "./detail/JourneyScreen";
export { JourneySearchScreen, TransportScreen, type SearchParams } from "./search/JourneySearch";
