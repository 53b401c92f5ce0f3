export { NewTripScreen as default } from "@/features/trip-form";
