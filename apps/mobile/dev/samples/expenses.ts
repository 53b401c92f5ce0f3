import { expenses, getDatabase, insertRecords } from "@/data/database";
import { createSettlement } from "@/data/repositories/settlements";
import { addDays } from "@/domain/dates";

import { buildShowcaseExpenses, convertFromVnd, generateExpenses } from "./expense-data";
import { SAMPLE_SIZES, type SampleContext } from "./sample";

const SETTLEMENT_VND = 520_000;

export async function addSampleExpenses({
  services,
  kind,
  trip,
  members,
  random,
}: SampleContext): Promise<void> {
  const sampleTrip = { ...trip, memberIds: members.map((member) => member.id) };
  const sampleExpenses =
    kind === "showcase"
      ? buildShowcaseExpenses(sampleTrip)
      : generateExpenses(sampleTrip, SAMPLE_SIZES[kind].expenseCount, random);

  await getDatabase(services).write(async (writeContext) => {
    const records = sampleExpenses.map((expense, index) => ({
      ...expense,
      tripId: trip.id,
      id: writeContext.createId(),
      createdBy: trip.selfMemberId,
      createdAt: writeContext.now - sampleExpenses.length + index,
    }));
    await insertRecords(writeContext, expenses, records);
    if (members.length < 2) return;
    await createSettlement(writeContext, {
      tripId: trip.id,
      fromId: members[1].id,
      toId: members[0].id,
      amountMinor: convertFromVnd(SETTLEMENT_VND, trip.baseCurrency),
      date: addDays(trip.startDate, 1),
    });
  });
}
