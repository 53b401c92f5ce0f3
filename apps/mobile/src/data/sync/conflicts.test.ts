import { days, expenses, items, recreateRecord, settlements, updateRecord } from "../database";
import {
  appendChecklistItems,
  createChecklist,
  deleteChecklist,
  listChecklists,
} from "../repositories/checklists";
import { createExpense, updateExpense } from "../repositories/expenses";
import { saveDay } from "../repositories/itinerary";
import { createSettlement, deleteSettlement } from "../repositories/settlements";
import { updateTrip } from "../repositories/trips";
import {
  buildExpense,
  convergeAndListTitles,
  createGroup,
  DAY_ID,
  runDuringNextRequest,
  syncInOrder,
} from "./testing/device";

function settleTransfer(device) {
  const transfer = { tripId: device.tripId, fromId: "b", toId: "a", amountMinor: 500, date: DAY_ID };
  return device.write((context) => createSettlement(context, transfer));
}

describe("concurrent edits", () => {
  test("an edit beats the version it was made on, even from a clock that is an hour fast", async () => {
    const { owner, member } = await createGroup(["P"]);
    const item = await owner.getItem("P");
    await owner.write((context) =>
      updateRecord({ ...context, now: context.now + 3_600_000 }, items, item, { title: "Owner's title" }),
    );
    await syncInOrder(owner, member);

    await member.renameItem("Owner's title", "Member's title");

    expect(await convergeAndListTitles(owner, member)).toEqual([["Member's title"], ["Member's title"]]);
  });

  test("two offline moves both take effect", async () => {
    const { owner, member } = await createGroup(["P", "Q", "R", "S"]);

    await owner.moveItem("S", 0);
    await member.moveItem("P", 3);

    const expected = ["S", "Q", "R", "P"];
    expect(await convergeAndListTitles(owner, member)).toEqual([expected, expected]);
  });

  test("a reorder during a push stays and is pushed next", async () => {
    const { owner, member } = await createGroup(["P", "Q", "R"]);
    await owner.moveItem("R", 0);
    runDuringNextRequest(owner, () => owner.moveItem("R", 1));

    await owner.sync();

    const expected = ["P", "R", "Q"];
    expect(await convergeAndListTitles(owner, member)).toEqual([expected, expected]);
  });

  test("the loser of a tie takes the winner's value", async () => {
    const { owner, member } = await createGroup(["P"]);

    await owner.renameItem("P", "First");
    await member.renameItem("P", "Second");

    expect(await convergeAndListTitles(owner, member)).toEqual([["First"], ["First"]]);
  });

  test("a delete wins over an edit", async () => {
    const { owner, member } = await createGroup(["P"]);

    await owner.deleteItem("P");
    await member.renameItem("P", "Edited");

    expect(await convergeAndListTitles(owner, member)).toEqual([[], []]);
  });

  test("undo restores an item whose delete has synced", async () => {
    const { owner, member } = await createGroup(["P"]);
    const item = await owner.getItem("P");
    await owner.deleteItem("P");
    await syncInOrder(owner, member);

    await owner.write((context) => recreateRecord(context, items, item));

    expect(await convergeAndListTitles(owner, member)).toEqual([["P"], ["P"]]);
  });

  test("an item survives when another member removes its day", async () => {
    const { owner, member } = await createGroup();

    await owner.write((context) => updateTrip(context, owner.tripId, { endDate: "2027-03-01" }));
    await member.addItems("P");

    expect(await convergeAndListTitles(owner, member)).toEqual([["P"], ["P"]]);
  });

  test("an item added to a list that another member deleted is hidden", async () => {
    const { owner, member } = await createGroup();
    const readLists = (device) => device.read((db) => listChecklists(db, device.tripId));
    const fields = { tripId: owner.tripId, kind: "todo", title: "Visas", isPrivate: false, items: [] };
    await owner.write((context) => createChecklist(context, fields));
    await syncInOrder(owner, member);
    const [list] = await readLists(member);

    await owner.write((context) => deleteChecklist(context, list));
    await member.write((context) => appendChecklistItems(context, list, [{ text: "Laos", isDone: false }]));
    await syncInOrder(owner, member, owner);

    expect([await readLists(owner), await readLists(member)]).toEqual([[], []]);
  });

  test("two members who title one day create one day", async () => {
    const { owner, member } = await createGroup();
    for (const device of [owner, member])
      await device.write((context) =>
        saveDay(context, { tripId: owner.tripId, id: DAY_ID }, { title: "Huế" }),
      );

    await syncInOrder(owner, member);

    expect(await member.listRows(days)).toHaveLength(1);
  });

  test("a transfer that both parties mark settled is recorded once", async () => {
    const { owner, member } = await createGroup();
    await settleTransfer(owner);
    await settleTransfer(member);

    await syncInOrder(owner, member);

    expect(await member.listRows(settlements)).toHaveLength(1);
  });

  test("a phone that only saw a settlement's tombstone can record the transfer again", async () => {
    const { owner, member } = await createGroup();
    await settleTransfer(owner);
    const [settlement] = await owner.listRows(settlements);
    await owner.write((context) => deleteSettlement(context, settlement));
    await syncInOrder(owner, member);

    await settleTransfer(member);
    await syncInOrder(member, owner);

    expect(await owner.listRows(settlements)).toHaveLength(1);
  });

  test("an expense that becomes personal leaves the other phones", async () => {
    const { owner, member } = await createGroup();
    const trip = await owner.getTrip();
    await owner.write((context) => createExpense(context, trip, buildExpense(trip)));
    await syncInOrder(owner, member);
    const [expense] = await owner.listRows(expenses);

    await owner.write((context) =>
      updateExpense(context, expense, buildExpense(trip, { scope: "personal" })),
    );
    await syncInOrder(owner, member);

    expect(await member.listRows(expenses)).toEqual([]);
  });
});
