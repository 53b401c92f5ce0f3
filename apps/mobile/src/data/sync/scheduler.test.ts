import { AppState } from "react-native";

import { createFileBytes } from "@dev/testing/documents/files";

import { documents } from "../database";
import { startBackgroundSync } from "./scheduler";
import { buildResponse, createGroup } from "./testing/device";
import { transferFiles } from "./transfers";

const DAY_MS = 86_400_000;

let owner;
let member;
let stopSync;
let appStateListeners;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const countRequests = (url = "/trips/sync") =>
  member.requests.filter((request) => request.url === url).length;
const getStream = () => [...member.services.openStreams][0];

async function setAppState(state) {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
  await advanceTime();
}

async function addOwnerItem() {
  await owner.addItems("P");
  await owner.sync();
}

beforeEach(async () => {
  ({ owner, member } = await createGroup());
  appStateListeners = new Set();
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.useFakeTimers();
  stopSync = startBackgroundSync(member.services);
  await advanceTime();
  member.requests = [];
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

test("a write is pushed at once, in one request", async () => {
  await member.addItems("P");
  await advanceTime();

  expect([(await member.getStatus()).state, countRequests()]).toEqual(["synced", 1]);
});

test("an event pulls another member's change", async () => {
  await addOwnerItem();

  getStream().onChange();
  await advanceTime();

  expect(await member.listTitles()).toEqual(["P"]);
});

test("the poll pulls a change within 30 s while the stream is silent", async () => {
  await addOwnerItem();

  await advanceTime(30_000);

  expect([await member.listTitles(), countRequests()]).toEqual([["P"], 1]);
});

test("reconnecting pushes an offline write at once", async () => {
  member.services.setOnline(false);
  await member.addItems("P");
  await advanceTime(100_000);

  member.services.setOnline(true);
  await advanceTime();

  expect((await member.getStatus()).state).toBe("synced");
});

test("returning to the foreground pulls at once", async () => {
  await setAppState("background");
  await addOwnerItem();

  await setAppState("active");

  expect(await member.listTitles()).toEqual(["P"]);
});

test("the stream closes in the background", async () => {
  await setAppState("background");

  expect(member.services.openStreams.size).toBe(0);
});

test("a failing sync backs off from 2 s to 30 s", async () => {
  const startTime = Date.now();
  const requestSeconds = [];
  member.intercept = async (config) => {
    requestSeconds.push((Date.now() - startTime) / 1000);
    return buildResponse(config, 503, "");
  };

  await member.addItems("P");
  await advanceTime(90_000);

  expect(requestSeconds).toEqual([0, 2, 6, 14, 30, 60, 90]);
});

test("a failed stream reopens after 2 s", async () => {
  getStream().onError();

  await advanceTime(1_999);
  expect(member.services.openStreams.size).toBe(0);
  await advanceTime(1);
  expect(member.services.openStreams.size).toBe(1);
});

test("signing out stops every request and the stream", async () => {
  member.authStore.setState({ accessToken: null });

  await member.addItems("P");
  await advanceTime(100_000);

  expect([member.requests.length, member.services.openStreams.size]).toEqual([0, 0]);
});

test("signing in again pushes what was written while signed out", async () => {
  member.authStore.setState({ accessToken: null });
  await member.addItems("P");

  await member.signIn(member.authStore.getState().account.email);
  await advanceTime();

  expect((await member.getStatus()).state).toBe("synced");
});

test("starting offline with an expired token keeps the traveller signed in and the trip open", async () => {
  stopSync();
  member.services.setOnline(false);
  member.authStore.setState({ accessToken: "expired" });

  stopSync = startBackgroundSync(member.services);
  await advanceTime(100_000);

  expect(member.authStore.getState()).toMatchObject({ accessToken: "expired", hasExpired: false });
  expect(await member.getTrip()).toMatchObject({ readOnlyReason: null });
});

test("the token is renewed once a day", async () => {
  const nextDay = new Date(member.services.getCurrentTime().getTime() + DAY_MS);
  member.services.getCurrentTime = () => nextDay;

  await advanceTime(90_000);

  expect(countRequests("/auth/refresh")).toBe(1);
});

test("a shared ticket downloads without being opened", async () => {
  await owner.addDocument();
  await owner.sync();
  await transferFiles(owner.services);

  await advanceTime(30_000);
  member.services.setOnline(false);

  const [{ localPath }] = await member.listRows(documents);
  expect(await member.services.fileStore.readBytes(localPath)).toEqual(createFileBytes("pdf"));
});
