import { loadSampleTrip } from "@dev/samples";
import { renderApp } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { getDatabase } from "@/data/database";
import { createExpense } from "@/data/repositories/expenses";
import { listMembers, removeLocalMember } from "@/data/repositories/members";
import { buildExpense } from "@/domain/money/testing/builders";

/** Renders Expenses for a trip on which Alex, the traveller, paid 600 THB for Alex and Mia. */
export async function renderSharedExpense({ isMiaRemoved = false, readOnlyReason = null } = {}) {
  const services = await createTestServices();
  const trip = await loadSampleTrip(services, {
    memberNames: ["Alex", "Mia"],
    trip: { name: "Islands", baseCurrency: "THB", readOnlyReason },
  });
  await getDatabase(services).write(async (context) => {
    const members = await listMembers(context.db, trip.id);
    const shares = members.map(({ id }) => ({ memberId: id, value: 1 }));
    const fields = {
      title: "Hostel",
      amountMinor: 60_000,
      currency: "THB",
      payerId: trip.selfMemberId,
      shares,
    };
    await createExpense(context, trip, buildExpense(fields));
    if (isMiaRemoved) await removeLocalMember(context, { tripId: trip.id, id: members[1].id });
  });
  return renderApp(`/trips/${trip.id}/expenses`, services);
}
