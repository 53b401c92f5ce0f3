import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { test } from "@playwright/test";

import { createPdf } from "@dev/samples/pdf";

import type { Device } from "./device";

interface TestFile {
  name: string;
  buffer: Buffer;
}

export const TICKET_PDF: TestFile = {
  name: "Vé tàu Huế.pdf",
  buffer: Buffer.from(createPdf([["Hanoi to Hue", "Train SE19, berth 14"], ["Conditions"]])),
};

export const DAMAGED_PDF: TestFile = { name: "damaged.pdf", buffer: TICKET_PDF.buffer.subarray(0, 40) };

export function createOversizePdf(): TestFile {
  return { name: "scan.pdf", buffer: Buffer.concat([TICKET_PDF.buffer], 25 * 1_024 * 1_024) };
}

/** The files in e2e/fixtures are generated samples. The password of protected.pdf is "slowboat". */
export async function readFixture(name: string): Promise<TestFile> {
  return { name, buffer: await readFile(join(__dirname, "../fixtures", name)) };
}

/** Presses `testId` and answers the file chooser that it opens. */
export async function chooseFile(device: Device, testId: string, file: TestFile) {
  const path = test.info().outputPath(file.name);
  await writeFile(path, file.buffer);
  const [chooser] = await Promise.all([device.page.waitForEvent("filechooser"), device.pressTestId(testId)]);
  await chooser.setFiles(path);
}

/** Adds `file` under its suggested title. */
export async function addFile(device: Device, file: TestFile, buttonTestId = "add-document") {
  await device.pressTestId(buttonTestId);
  await chooseFile(device, "option-file", file);
  await device.pressTestId("document-save");
  await device.getByTestId("sheet").waitFor({ state: "hidden" });
}

/** Presses `testId` and returns the file that it hands to the share sheet. */
export async function receiveSharedFile(device: Device, testId: string): Promise<TestFile> {
  const [download] = await Promise.all([device.page.waitForEvent("download"), device.pressTestId(testId)]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
