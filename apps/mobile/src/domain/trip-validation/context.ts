import { buildPlan, type Plan } from "./plan";
import type { ValidationInput } from "./types";
import { computeVisaStays, type VisaStay } from "./visa-days";

/** The argument of every rule. */
export interface RuleContext extends ValidationInput {
  plan: Plan;
  visaStays: VisaStay[];
}

export function createRuleContext(input: ValidationInput): RuleContext {
  const plan = buildPlan(input.trip, input.itinerary);
  return { ...input, plan, visaStays: computeVisaStays(plan.countryStays, input) };
}
