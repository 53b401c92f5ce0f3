import type { ValidationInput } from "./types";
import { computeVisaStays, type VisaStay } from "./visa-days";

/** The argument of every rule. */
export interface RuleContext extends ValidationInput {
  visaStays: VisaStay[];
}

export function createRuleContext(input: ValidationInput): RuleContext {
  return { ...input, visaStays: computeVisaStays(input.plan.countryStays, input) };
}
