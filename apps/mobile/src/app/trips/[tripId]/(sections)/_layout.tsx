export { TripSections as default } from "@/features/trip-detail";
