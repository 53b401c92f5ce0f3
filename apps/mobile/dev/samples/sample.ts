import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

import type { Member } from "@/data/repositories/members";
import type { Trip } from "@/data/repositories/trips";
import type { Services } from "@/services";

/** `blank` has members only, `showcase` is written for screenshots, `usual` and `large` are generated. */
export const SAMPLE_SIZES = {
  blank: { dayCount: 5, memberCount: 1, itemCount: 0, expenseCount: 0, documentCount: 0 },
  showcase: { dayCount: 21, memberCount: 3, itemCount: 0, expenseCount: 0, documentCount: 0 },
  usual: { dayCount: 21, memberCount: 4, itemCount: 100, expenseCount: 200, documentCount: 10 },
  large: { dayCount: 120, memberCount: 12, itemCount: 1_000, expenseCount: 2_000, documentCount: 200 },
};

export type SampleKind = keyof typeof SAMPLE_SIZES;

export interface Random {
  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number;
  drawElement<Element>(elements: readonly Element[]): Element;
}

export interface SampleContext {
  services: Services;
  kind: SampleKind;
  trip: Trip;
  /** The first member is the traveller. */
  members: Member[];
  random: Random;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const drawInteger: Random["drawInteger"] = (min, max) => unsafeUniformIntDistribution(min, max, generator);
  return { drawInteger, drawElement: (elements) => elements[drawInteger(0, elements.length - 1)] };
}
