import { join } from "node:path";

import { expect, type Page } from "@playwright/test";

const OUTPUT_DIRECTORY = join(__dirname, "../../screenshots");
const SETTLE_DURATION_MS = 400;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Runs in the page. Returns the visible controls that lack a role, a name or a 44 pt target. */
function findInaccessibleControls() {
  const minSize = 43.5;
  return [...document.querySelectorAll<HTMLElement>("main :is([tabindex='0'], button, input, textarea)")]
    .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      const isInlineLink = getComputedStyle(control).display === "inline";
      const hasRole = control.hasAttribute("role") || control.tagName !== "DIV";
      const hasName = /[\p{L}\p{N}]/u.test(control.ariaLabel ?? control.textContent);
      return !hasRole || !hasName || (!isInlineLink && Math.min(width, height) < minSize);
    })
    .map((control) => control.dataset.testid ?? control.outerHTML.slice(0, 120));
}

async function captureVariant(page: Page, variant: string, name: string) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  // A lazy image outside the viewport never loads.
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, bottom, left, right } = image.getBoundingClientRect();
      return image.complete || bottom <= 0 || right <= 0 || top >= innerHeight || left >= innerWidth;
    }),
  );
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, variant, `${name}.jpg`), quality: 90 });
}

/** Saves the current screen in light, in dark and at 320 pt, and checks its controls. */
export async function saveScreenshotVariants(page: Page, name: string) {
  await captureVariant(page, "light", name);
  expect.soft(await page.evaluate(findInaccessibleControls), `controls of ${name}`).toEqual([]);

  await page.emulateMedia({ colorScheme: "dark" });
  await captureVariant(page, "dark", name);

  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize(NARROW_VIEWPORT);
  await captureVariant(page, "narrow", name);
  await page.setViewportSize(PHONE_VIEWPORT);
}
