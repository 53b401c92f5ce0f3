export { TripCheckScreen as default } from "@/features/trip-validation";
