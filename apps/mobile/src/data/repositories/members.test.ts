import { loadSampleTrip } from "@dev/samples";
import { createTestServices } from "@dev/testing/services";

import { getDatabase } from "../database";
import { addCompanion, listMembers, removeLocalMember } from "./members";

async function createFullTrip() {
  const services = await createTestServices();
  const { id: tripId } = await loadSampleTrip(services, { memberNames: [..."ABCDEFGHIJKL"] });
  const database = getDatabase(services);
  const readMembers = () => database.read((db) => listMembers(db, tripId));
  const { id } = (await readMembers())[1];
  return {
    readMembers,
    addMember: () => database.write((context) => addCompanion(context, tripId, "M")),
    removeSecondMember: () => database.write((context) => removeLocalMember(context, { tripId, id })),
  };
}

test("refuses a thirteenth active member", async () => {
  const { addMember, readMembers } = await createFullTrip();

  expect(await addMember()).toBe(false);
  expect(await readMembers()).toHaveLength(12);
});

test("does not count a removed member toward the limit", async () => {
  const { addMember, removeSecondMember } = await createFullTrip();

  await removeSecondMember();

  expect(await addMember()).toBe(true);
});

test("keeps a removed member's name and colour", async () => {
  const { readMembers, removeSecondMember } = await createFullTrip();

  await removeSecondMember();

  expect((await readMembers())[1]).toMatchObject({
    displayName: "B",
    colorIndex: 1,
    removedAt: expect.any(Number),
  });
});
