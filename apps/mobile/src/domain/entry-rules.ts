/** Returns null if the passport is not set or has no rule. That means unknown, never visa-free. */
export function findEntryRule<Rule extends { passports: string[] }>(
  rules: readonly Rule[],
  passportCountry: string | null,
): Rule | null {
  if (passportCountry === null) return null;
  return rules.find(({ passports }) => passports.includes(passportCountry)) ?? null;
}
