export { TripListScreen as default } from "@/features/trip-list";
