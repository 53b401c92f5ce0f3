export { TripScreen } from "./TripScreen";
