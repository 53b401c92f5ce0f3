import { AxiosError } from "axios";

import { createFakeApi } from "@dev/fake-api";
import { FAKE_EMAIL_CODE } from "@dev/fake-api/accounts/auth";
import { loadSampleTrip } from "@dev/samples";
import { createSourceFile } from "@dev/testing/documents/files";
import { createTestServices } from "@dev/testing/services";

import { getApiClient } from "../../api";
import { getAuthStore } from "../../auth-store";
import { deleteRecords, documents, getDatabase, items, matchLiveRecords, updateRecord } from "../../database";
import { importFile, prepareFile } from "../../documents/import-file";
import { insertDocument } from "../../repositories/documents";
import { appendItems, getItinerary } from "../../repositories/itinerary";
import { moveItem } from "../../repositories/itinerary-items";
import { saveNote } from "../../repositories/notes";
import { listTrips } from "../../repositories/trips";
import { countUnsent } from "../counts";
import { syncTrips } from "../engine";
import { getTripSyncStatus } from "../status";
import { transferFiles } from "../transfers";
import { enableTripSync } from "../trip-accounts";

export const DAY_ID = "2027-03-02";

export const createNetworkError = () => new AxiosError("Network Error", AxiosError.ERR_NETWORK);
export const buildResponse = (config, status, data) => ({
  config,
  status,
  data,
  statusText: "",
  headers: {},
});

export const buildExpense = (trip, fields = {}) => ({
  title: "Phở",
  amountMinor: 100_000,
  currency: "VND",
  rateToBase: "0.00004",
  category: "food",
  date: DAY_ID,
  scope: "trip",
  payerId: trip.selfMemberId,
  splitMode: "equal",
  shares: [{ memberId: trip.selfMemberId, value: 1 }],
  isRefund: false,
  receiptDocumentId: null,
  ...fields,
});

export function createFakeServer() {
  return { httpAdapter: createFakeApi(), getEmailCode: async (_email) => FAKE_EMAIL_CODE };
}

/** One phone with its own SQLite database. The trip methods address `tripId`. */
export class Device {
  tripId = "";
  requests = [];
  /** Replace it to delay, fail or answer a request. `send` reaches the server. */
  intercept = (_config, send) => send();

  constructor(
    public server,
    public services,
  ) {}

  static async create(server, overrides = {}) {
    function httpAdapter(config) {
      device.requests.push(config);
      return device.intercept(config, () => device.server.httpAdapter(config));
    }
    const device = new Device(server, await createTestServices({ httpAdapter, ...overrides }));
    return device;
  }

  get api() {
    return getApiClient(this.services);
  }

  get authStore() {
    return getAuthStore(this.services);
  }

  read = (task) => getDatabase(this.services).read(task);
  write = (task) => getDatabase(this.services).write(task);
  sync = () => syncTrips(this.services);

  async syncWithFiles() {
    await this.sync();
    await transferFiles(this.services);
  }

  interceptOnce(interceptor) {
    const previous = this.intercept;
    this.intercept = (config, send) => {
      this.intercept = previous;
      return interceptor(config, send);
    };
  }

  async signIn(email) {
    await this.api.post("/auth/email-code", { email });
    const { data } = await this.api.post("/auth/verify", {
      email,
      code: await this.server.getEmailCode(email),
    });
    this.authStore.setState({ accessToken: data.accessToken, account: data.user });
  }

  async shareTrip(tripId) {
    this.tripId = tripId;
    await this.write((context) => enableTripSync(context, tripId, this.authStore.getState().account.id));
    await this.sync();
  }

  async joinTrip(owner) {
    this.tripId = owner.tripId;
    const { data: invite } = await owner.api.post(`/trips/${owner.tripId}/invites`);
    await this.api.post("/invites/join", { code: invite.code });
    await this.sync();
  }

  async removeMember(member) {
    await this.api.delete(`/trips/${this.tripId}/members/${(await member.getTrip()).selfMemberId}`);
  }

  listTrips = () => this.read((db) => listTrips(db, this.authStore.getState().account?.id ?? null));
  getTrip = async () => (await this.listTrips()).find(({ trip }) => trip.id === this.tripId)?.trip;
  getStatus = async () => getTripSyncStatus(await this.read((db) => countUnsent(db, this.tripId)));

  listRows = (table) =>
    this.read((db) => db.select().from(table).where(matchLiveRecords(table, this.tripId)).orderBy(table.id));
  listItems = async () => (await this.read((db) => getItinerary(db, this.tripId))).items;
  listTitles = async () => (await this.listItems()).map(({ title }) => title);
  getItem = async (title) => (await this.listItems()).find((item) => item.title === title);

  /** Returns the bytes of each document, or null for one whose file is not on the device. */
  async readFiles() {
    const rows = await this.listRows(documents);
    return Promise.all(
      rows.map(({ localPath }) => localPath && this.services.fileStore.readBytes(localPath)),
    );
  }

  addItems(...titles) {
    const newItems = titles.map((title) => ({ kind: "text" as const, title, dayId: DAY_ID }));
    return this.write((context) => appendItems(context, this.tripId, newItems));
  }

  async renameItem(oldTitle, title) {
    const item = await this.getItem(oldTitle);
    await this.write((context) => updateRecord(context, items, item, { title }));
  }

  async moveItem(title, index) {
    const { id } = await this.getItem(title);
    await this.write((context) => moveItem(context, this.tripId, { itemId: id, dayId: DAY_ID, index }));
  }

  async deleteItem(title) {
    const { id } = await this.getItem(title);
    await this.write((context) => deleteRecords(context, items, this.tripId, [id]));
  }

  /** Replaces the text of `previous`, or creates a note if it is null. */
  async saveNote(text, previous) {
    const { id: tripId, selfMemberId: editedBy } = await this.getTrip();
    const installationId = this.services.getInstallationId();
    await this.write((context) => saveNote(context, { tripId, text, editedBy, installationId, previous }));
  }

  async addDocument(source = createSourceFile("ticket.pdf"), fields = {}) {
    return importFile(this.services, await prepareFile(this.services, source), (context, file) =>
      insertDocument(context, this.tripId, {
        title: "Ticket",
        type: "ticket",
        isPrivate: false,
        ...file,
        ...fields,
      }),
    );
  }
}

let accountCount = 0;

export async function createSignedInDevice(server, email = `traveller${++accountCount}@example.com`) {
  const device = await Device.create(server);
  await device.signIn(email);
  return device;
}

export async function createSecondPhone({ server, authStore, tripId }) {
  const device = await createSignedInDevice(server, authStore.getState().account.email);
  return Object.assign(device, { tripId });
}

/** Returns a device whose account owns one synced trip. */
export async function createOwner(server = createFakeServer(), sampleOptions = {}) {
  const owner = await createSignedInDevice(server);
  await owner.shareTrip((await loadSampleTrip(owner.services, sampleOptions)).id);
  return owner;
}

/** Returns two synced devices of one trip, which has an item for each of `titles`. */
export async function createGroup(titles = [], server = createFakeServer()) {
  const owner = await createOwner(server);
  await owner.addItems(...titles);
  const member = await createSignedInDevice(server);
  await member.joinTrip(owner);
  await syncInOrder(owner, member);
  return { owner, member };
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

export async function convergeAndListTitles(first, second) {
  await syncInOrder(first, second, first);
  return [await first.listTitles(), await second.listTitles()];
}

export function runDuringNextRequest(device, task) {
  device.interceptOnce(async (_config, send) => {
    const response = await send();
    await task();
    return response;
  });
}

export function createTitles(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index}`);
}
