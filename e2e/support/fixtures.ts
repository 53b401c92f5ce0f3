import { expect, test as baseTest, type BrowserContext, type BrowserContextOptions } from "@playwright/test";

import { Device } from "./device";

/** 14:00 in Hanoi on day 4 of a sample trip. The app's clock runs on from here. */
const START_TIME = "2027-03-04T14:00:00+07:00";
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
/** Chromium logs each failed request, and reanimated reports the reduced motion that tests ask for. */
const EXPECTED_CONSOLE_PATTERN =
  /^Failed to load resource|Reduced motion setting|^WebSocket connection|^Disconnected from Metro|^Failed to initialize devtools/;

interface Fixtures {
  /** Launches another phone with an empty database. */
  createDevice(options?: BrowserContextOptions): Promise<Device>;
  /** A launched phone on the Trips tab. */
  device: Device;
}

function createStorageState() {
  const state = { apiUrl: process.env.API_URL, clockOffsetMs: Date.parse(START_TIME) - Date.now() };
  const localStorage = [{ name: "dev/settings", value: JSON.stringify({ state, version: 0 }) }];
  return { cookies: [], origins: [{ origin: process.env.APP_URL, localStorage }] };
}

/** A test fails if any of its devices logs a warning or an error. */
export const test = baseTest.extend<Fixtures>({
  async createDevice({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provide(async (options) => {
      const context = await browser.newContext({
        reducedMotion: "reduce",
        storageState: createStorageState(),
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => consoleProblems.push(error.stack ?? error.message));
      page.on("console", (message) => {
        const isProblem =
          ["warning", "error"].includes(message.type()) && !EXPECTED_CONSOLE_PATTERN.test(message.text());
        if (isProblem) consoleProblems.push(message.text());
      });
      // Links to other sites get an empty page, so that no test sends an external request.
      await context.route(/^https:/, (route) => route.fulfill({ contentType: "text/html", body: "" }));
      const session = await context.newCDPSession(page);
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });

      const device = new Device(page);
      await device.launchApp();
      // The empty list shows that SQLite has created its files, which a page load must not interrupt.
      await device.getByTestId("create-trip").waitFor();
      return device;
    });

    for (const context of contexts) {
      await context.unrouteAll({ behavior: "ignoreErrors" });
      await context.close();
    }
    expect(consoleProblems).toEqual([]);
  },

  async device({ createDevice }, provide) {
    await provide(await createDevice());
  },
});

export { expect };
