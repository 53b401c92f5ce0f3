export { TripOverviewScreen as default } from "@/features/maps";
