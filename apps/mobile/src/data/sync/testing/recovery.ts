import { setTimeout } from "node:timers/promises";

import { startBackgroundSync } from "../scheduler";

const POLL_INTERVAL_MS = 100;
/** Longer than the scheduler's longest delay. */
const WAIT_TIMEOUT_MS = 45_000;

async function waitUntil(predicate) {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (!(await predicate())) {
    if (performance.now() > deadline)
      throw new Error(`The predicate is still false after WAIT_TIMEOUT_MS=${WAIT_TIMEOUT_MS}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Runs the app's scheduler on `devices` during `task`, and then until none of them has anything to send. */
export async function runUntilSynced(devices, task = async () => {}) {
  const stopFunctions = devices.map(({ services }) => startBackgroundSync(services));
  try {
    await task();
    for (const device of devices) await waitUntil(async () => (await device.getStatus()).state === "synced");
  } finally {
    stopFunctions.forEach((stop) => stop());
  }
}
