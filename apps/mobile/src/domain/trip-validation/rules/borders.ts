import { findBorderProblem, listCrossingsBetween, type BorderProblem } from "../../borders";
import type { RuleContext } from "../context";
import type { Finding } from "../types";

/** Combines the problems of all crossings that a leg without a named crossing could use. */
function combineProblems(problems: (BorderProblem | null)[]): BorderProblem | null {
  if (problems.length > 0 && problems.every((problem) => problem?.reason === "closed")) return problems[0];
  const hasVisaProblem = problems.some(
    (problem) => problem && problem.reason !== "closed" && problem.reason !== "restricted",
  );
  return hasVisaProblem ? { reason: "acceptanceUnknown", isBlocking: false } : null;
}

export function findBorderProblems({
  plan,
  borderCrossings,
  visaStays,
  today,
}: RuleContext): Finding<"border">[] {
  return plan.legItems.flatMap((item) => {
    const { mode, borderCrossingId } = item.leg;
    const [from, to] = [item.leg.from?.destination, item.leg.to?.destination];
    if (item.dayId < today || mode === "flight" || !from || !to || from.country === to.country) return [];

    const { country } = to;
    const entryKind = visaStays.find((stay) => stay.country === country)?.rule?.kind ?? null;
    const crossing = borderCrossings.find(({ id }) => id === borderCrossingId) ?? null;
    const problem = crossing
      ? findBorderProblem(crossing, country, entryKind)
      : combineProblems(
          listCrossingsBetween(borderCrossings, [from.country, country]).map((candidate) =>
            findBorderProblem(candidate, country, entryKind),
          ),
        );
    if (!problem) return [];
    return {
      type: "border",
      id: `border:${item.id}:${problem.reason}`,
      severity: problem.isBlocking ? "error" : "warning",
      date: item.dayId,
      item,
      from,
      to,
      crossing,
      reason: problem.reason,
    };
  });
}
