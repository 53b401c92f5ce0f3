import type { Locator, Page } from "@playwright/test";

import type { DevCommands } from "@dev/panel/commands";
import type { SampleOptions } from "@dev/samples";

import { saveScreenshotVariants } from "./screenshots";

const HOLD_DURATION_MS = 700;

/** One simulated phone: a browser context with its own database and storage. */
export class Device {
  constructor(readonly page: Page) {}

  /** Loads the page afresh, which is a restart of the app. */
  async launchApp(path = "/") {
    await this.page.goto(process.env.APP_URL + path);
    await this.page.locator("main [data-testid]").first().waitFor();
  }

  async restartApp() {
    const { pathname, search } = new URL(this.page.url());
    await this.launchApp(pathname + search);
  }

  /** Navigates inside the running app. */
  openPath(path: string) {
    return this.page.evaluate((value) => window.slowboatDev.openPath(value), path);
  }

  loadSampleTrip(options: SampleOptions = {}) {
    return this.page.evaluate((value) => window.slowboatDev.loadSampleTrip(value), options);
  }

  /** Loads a sample trip, opens `/trips/{id}/{path}` and returns the id. */
  async openSampleTrip(path: string, options?: SampleOptions) {
    const tripId = await this.loadSampleTrip(options);
    await this.openPath(`/trips/${tripId}/${path}`);
    return tripId;
  }

  changeSettings(settings: Parameters<DevCommands["changeSettings"]>[0]) {
    return this.page.evaluate((value) => window.slowboatDev.changeSettings(value), settings);
  }

  changePreferences(preferences: Parameters<DevCommands["changePreferences"]>[0]) {
    return this.page.evaluate((value) => window.slowboatDev.changePreferences(value), preferences);
  }

  /** Cuts the browser's network. The app's own files still load, as those of an installed app do. */
  async goOffline() {
    const context = this.page.context();
    await context.route(`${process.env.APP_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await context.setOffline(true);
  }

  async goOnline() {
    await this.page.context().setOffline(false);
  }

  /** Matches only on the visible screen, because a navigator keeps its other screens mounted. */
  getByTestId(testId: string | RegExp) {
    return this.page.getByTestId(testId).and(this.getActiveElements());
  }

  getByText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).and(this.getActiveElements());
  }

  /** Playwright retries a blocked tap by scrolling, which would move a list under the test. */
  waitUntilTappable() {
    return this.page.waitForFunction(() => !document.querySelector("[data-testid=double-tap-guard]"));
  }

  async pressTestId(testId: string) {
    await this.getByTestId(testId).waitFor();
    await this.waitUntilTappable();
    await this.getByTestId(testId).click();
  }

  async pickDateTime(testId: string, value: string) {
    await this.pressTestId(testId);
    await this.getByTestId("picker-input").fill(value);
    await this.pressTestId("picker-done");
  }

  /** Holds the drag handle of the row with `title`, and drops it on the centre of `target`. */
  async dragRow(title: string, target: Locator) {
    const handle = this.page.getByRole("button", { name: `Move ${title}` });
    await this.waitUntilTappable();
    await handle.hover();
    const [start, end] = [await handle.boundingBox(), await target.boundingBox()];
    await this.page.mouse.down();
    await this.page.waitForTimeout(HOLD_DURATION_MS);
    await this.page.mouse.move(start.x + start.width / 2, end.y + end.height / 2, { steps: 40 });
    await this.page.mouse.up();
  }

  saveScreenshot(name: string) {
    return saveScreenshotVariants(this.page, name);
  }

  private getActiveElements() {
    return this.page.locator("main :visible:not([aria-hidden=true] *)");
  }
}
