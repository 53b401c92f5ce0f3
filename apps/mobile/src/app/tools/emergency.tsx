export { EmergencyScreen as default } from "@/features/handbook";
