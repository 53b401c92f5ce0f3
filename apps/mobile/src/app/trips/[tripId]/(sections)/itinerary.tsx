export { ItineraryScreen as default } from "@/features/itinerary";
