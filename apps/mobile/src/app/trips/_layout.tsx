// With this layout the trip's route is named "[tripId]", which the router needs to tell two trips apart.
export { AppStack as default } from "@/features/shell";
