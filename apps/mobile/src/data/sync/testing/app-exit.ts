import { Device } from "./device";

const NEVER_SETTLED = new Promise(() => {});

/** Clears the timeouts that `task` leaves pending, as the exit of a process does. */
async function runAndClearTimeouts(task) {
  const setTimeoutSpy = jest.spyOn(globalThis, "setTimeout");
  try {
    return await task();
  } finally {
    for (const { value: timeout } of setTimeoutSpy.mock.results) clearTimeout(timeout);
    setTimeoutSpy.mockRestore();
  }
}

/**
 * Runs `task` in an app process that ends right after its `stepCount`th SQL statement, file write or request.
 * Returns the device as the next launch finds it, and whether `task` finished first.
 */
async function runUntilAppExit(device, stepCount, task) {
  const { executeSql, fileStore } = device.services;
  let remainingStepCount = stepCount;
  let reportExit;
  const exited = new Promise((resolve) => (reportExit = () => resolve(false)));

  function wrapAsStep(operation) {
    return async (...args) => {
      if (remainingStepCount === 0) return NEVER_SETTLED;
      if (--remainingStepCount > 0) return operation(...args);
      await operation(...args).finally(reportExit);
      return NEVER_SETTLED;
    };
  }
  const writeStep = wrapAsStep(fileStore.writeBytes);
  async function writeInTwoSteps(path, bytes) {
    await writeStep(path, bytes.slice(0, 1));
    await writeStep(path, bytes);
  }

  const exitingDevice = relaunchApp(device, {
    executeSql: wrapAsStep(executeSql),
    httpAdapter: wrapAsStep(device.server.httpAdapter),
    fileStore: { ...fileStore, writeBytes: writeInTwoSteps, deleteFile: wrapAsStep(fileStore.deleteFile) },
  });
  const isFinished = await runAndClearTimeouts(() =>
    Promise.race([task(exitingDevice).then(() => true), exited]),
  );
  // SQLite rolls back an open transaction when it next opens the file. The statement fails if there is none.
  await executeSql("ROLLBACK", []).catch(() => {});
  return { device: relaunchApp(device), isFinished };
}

/** All in-memory state is keyed by the `Services` object, so a copy of it shares only what is stored. */
function relaunchApp({ server, services, tripId }, overrides = {}) {
  return Object.assign(new Device(server, { ...services, ...overrides }), { tripId });
}

/**
 * Ends the app after each step of `task` in turn. Each round takes its device from `prepareDevice`, and passes
 * it to `checkDevice` after the relaunch.
 */
export async function checkEveryAppExit({ prepareDevice, task, checkDevice }) {
  for (let stepCount = 1; ; stepCount++) {
    const { device, isFinished } = await runUntilAppExit(await prepareDevice(), stepCount, task);
    await checkDevice(device);
    if (isFinished) return;
  }
}
