import { isDeepStrictEqual } from "node:util";

import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import { loadSampleTrip } from "@dev/samples";
import { createRandom } from "@dev/samples/sample";

import {
  checklistItems,
  checklists,
  days,
  deleteRecords,
  expenses,
  items,
  notes,
  settlements,
  updateRecord,
} from "../../database";
import { createChecklist } from "../../repositories/checklists";
import { createExpense } from "../../repositories/expenses";
import { saveDay } from "../../repositories/itinerary";
import { moveItem } from "../../repositories/itinerary-items";
import { createSettlement } from "../../repositories/settlements";
import { ApiError } from "../../api";
import { buildExpense, createNetworkError, DAY_ID, Device, syncInOrder } from "./device";

const STEP_COUNT = 120;
const START_TIME_MS = Date.UTC(2027, 2, 4);
const CLOCK_SKEWS_MS = [0, 5_000, -5_000, 3_600_000, -86_400_000];
const TABLES = [days, items, expenses, settlements, checklists, checklistItems, notes];
const DEVICE_COLUMNS = ["dirty", "syncError", "baseUpdatedAt"];

/** Plain SQL, because the simulation reads every row before and after each edit. */
const SELECT_RECORDS = TABLES.map((table) => {
  const pairs = Object.entries(getTableColumns(table))
    .filter(([key]) => !DEVICE_COLUMNS.includes(key))
    .map(
      ([key, { dataType }]) =>
        `'${key}', ${dataType === "json" ? `json(${toSnakeCase(key)})` : toSnakeCase(key)}`,
    );
  return `select id, json_object(${pairs.join()}) from ${getTableName(table)}`;
}).join(" union all ");

/** Returns every row by id, tombstones included. */
async function readRecords(device) {
  const rows = await device.services.executeSql(SELECT_RECORDS, []);
  return new Map(rows.map(([id, json]) => [id, JSON.parse(json)]));
}

/** Several devices edit one trip over a faulty network. Steps run one at a time, so a seed replays exactly. */
class Simulation {
  devices = [];
  /** Every version that a device stored through a repository. */
  writes = [];
  /** Note texts that nobody has replaced after seeing them. */
  unreplacedNoteTexts = new Set();
  delayedRequests = [];
  time = START_TIME_MS;
  textCount = 0;

  constructor(public random) {}

  async drawRow(device, table) {
    const rows = await device.listRows(table);
    return rows.length > 0 ? this.random.drawElement(rows) : null;
  }

  async editNote(device, text) {
    const previous = this.random.drawInteger(0, 5) > 0 ? await this.drawRow(device, notes) : null;
    await device.saveNote(text, previous);
    this.unreplacedNoteTexts.delete(previous?.text);
    this.unreplacedNoteTexts.add(text);
  }

  listEdits(device, trip, text) {
    const { drawElement, drawInteger } = this.random;
    const tripId = trip.id;
    const isPrivate = drawElement([false, false, true]);
    const editRow = async (table, write) => {
      const row = await this.drawRow(device, table);
      if (row) await device.write((context) => write(context, row));
    };
    const renameRow = (table) =>
      editRow(table, (context, row) => updateRecord(context, table, row, { title: text }));
    const deleteRow = (table) =>
      editRow(table, (context, { id }) => deleteRecords(context, table, tripId, [id]));
    const expense = buildExpense(trip, { title: text, scope: isPrivate ? "personal" : "trip" });
    const checklist = { tripId, kind: "todo", title: text, isPrivate, items: [{ text, isDone: false }] };
    const settlement = { tripId, fromId: "a", toId: "b", amountMinor: 500, date: DAY_ID };

    return [
      () => device.addItems(text),
      () => device.write((context) => createExpense(context, trip, expense)),
      () => device.write((context) => createChecklist(context, checklist)),
      () => device.write((context) => createSettlement(context, settlement)),
      () => device.write((context) => saveDay(context, { tripId, id: DAY_ID }, { title: text })),
      () =>
        editRow(items, (context, { id }) =>
          moveItem(context, tripId, { itemId: id, dayId: DAY_ID, index: drawInteger(0, 3) }),
        ),
      () =>
        editRow(checklistItems, (context, row) =>
          updateRecord(context, checklistItems, row, { isDone: !row.isDone }),
        ),
      () => renameRow(items),
      () => renameRow(expenses),
      () => deleteRow(drawElement([items, expenses, settlements, checklistItems])),
      () => this.editNote(device, text),
      () => this.editNote(device, text),
    ];
  }

  async makeEdit(device) {
    const before = await readRecords(device);
    await this.random.drawElement(this.listEdits(device, await device.getTrip(), `<${++this.textCount}>`))();
    for (const [id, record] of await readRecords(device)) {
      const base = before.get(id);
      if (!isDeepStrictEqual(record, base))
        this.writes.push({ deviceIndex: this.devices.indexOf(device), record, base });
    }
  }

  async sendWithFault(device, send) {
    const fault = this.random.drawElement([
      "none",
      "none",
      "none",
      "lostRequest",
      "lostResponse",
      "duplicate",
      "delay",
    ]);
    if (fault === "duplicate" || fault === "delay") this.delayedRequests.push(send);
    if (fault === "lostRequest" || fault === "delay") throw createNetworkError();
    const response = await send();
    if (this.random.drawInteger(0, 2) === 0) await this.makeEdit(device);
    if (fault === "lostResponse") throw createNetworkError();
    return response;
  }

  async attemptSync(device) {
    try {
      await device.sync();
    } catch (error) {
      if (!(error instanceof ApiError && error.kind === "offline")) throw error;
    }
  }

  async deliverDelayedRequest() {
    if (this.delayedRequests.length === 0) return;
    const [send] = this.delayedRequests.splice(
      this.random.drawInteger(0, this.delayedRequests.length - 1),
      1,
    );
    await send();
  }

  async runStep() {
    this.time += this.random.drawInteger(0, 2_000);
    const device = this.random.drawElement(this.devices);
    const percentile = this.random.drawInteger(0, 99);
    if (percentile < 42) await this.makeEdit(device);
    else if (percentile < 85) await this.attemptSync(device);
    else if (percentile < 93) await this.deliverDelayedRequest();
    else device.services.setOnline(this.random.drawElement([true, false]));
  }
}

/** Returns what the devices wrote, and what each holds once the network has recovered. */
export async function runSimulation(server, authStates, seed) {
  const simulation = new Simulation(createRandom(seed));
  const { devices, random } = simulation;
  for (const authState of authStates) {
    const skewMs = random.drawElement(CLOCK_SKEWS_MS);
    const device = await Device.create(server, { getCurrentTime: () => new Date(simulation.time + skewMs) });
    device.authStore.setState(authState);
    devices.push(device);
  }
  const [owner, ...members] = devices;
  await owner.shareTrip((await loadSampleTrip(owner.services)).id);

  try {
    for (const member of members) await member.joinTrip(owner);
    for (const device of devices)
      device.intercept = (_config, send) => simulation.sendWithFault(device, send);
    for (let step = 0; step < STEP_COUNT; step++) await simulation.runStep();

    for (const device of devices) {
      device.intercept = (_config, send) => send();
      device.services.setOnline(true);
    }
    await syncInOrder(...devices);
    while (simulation.delayedRequests.length > 0) await simulation.deliverDelayedRequest();
    await syncInOrder(...devices);

    return {
      writes: simulation.writes,
      unreplacedNoteTexts: [...simulation.unreplacedNoteTexts],
      recordsByDevice: await Promise.all(devices.map(readRecords)),
      statuses: await Promise.all(devices.map((device) => device.getStatus())),
    };
  } finally {
    // The next seed uses the same accounts, and its devices would pull this trip too.
    owner.intercept = (_config, send) => send();
    owner.services.setOnline(true);
    await owner.api.delete(`/trips/${owner.tripId}`);
  }
}
