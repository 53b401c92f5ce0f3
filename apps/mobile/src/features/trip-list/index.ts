export { TripListScreen } from "./TripListScreen";
