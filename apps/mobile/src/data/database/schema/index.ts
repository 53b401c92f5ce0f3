export * from "./checklists";
export * from "./content";
export * from "./documents";
export * from "./expenses";
export * from "./itinerary";
export * from "./members";
export * from "./notes";
export * from "./trip-validation";
export { trips } from "./trips";
