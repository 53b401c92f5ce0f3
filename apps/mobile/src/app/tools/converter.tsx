export { ConverterScreen as default } from "@/features/handbook";
