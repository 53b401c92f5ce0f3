export { EditTripScreen as default } from "@/features/trip-form";
