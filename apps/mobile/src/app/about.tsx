export { AboutScreen as default } from "@/features/handbook";
