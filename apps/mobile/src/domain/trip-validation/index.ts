export { buildPlan, findDestinationOn, type Plan } from "./plan";
export type * from "./types";
export * from "./validate-trip";
export {
  computeVisaStays,
  findCurrentStay,
  isLimitUnknown,
  type StayLimit,
  type VisaStay,
} from "./visa-days";
