import { createPlan } from "@/data/repositories/testing/itinerary";

test.each([
  ["usual", 100],
  ["large", 1_000],
])("the %s sample has %d items", async (kind, expectedCount) => {
  const plan = await createPlan({ kind });

  expect((await plan.readItinerary()).items).toHaveLength(expectedCount);
});
