export { TripSections } from "./TripSections";
