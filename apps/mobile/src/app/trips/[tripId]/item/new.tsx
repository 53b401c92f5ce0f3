export { NewItemScreen as default } from "@/features/itinerary";
