export { buildPlan, type Plan } from "./plan";
export type * from "./types";
export * from "./validate-trip";
export { computeVisaStays, findCurrentStay, type StayLimit, type VisaStay } from "./visa-days";
