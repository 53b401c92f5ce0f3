export { DestinationSearchScreen as default } from "@/features/explore";
