export { EditItemScreen as default } from "@/features/itinerary";
