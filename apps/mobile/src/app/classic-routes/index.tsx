export { ClassicRoutesScreen as default } from "@/features/classic-routes";
