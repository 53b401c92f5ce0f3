import { createFileBytes } from "@dev/testing/documents/files";

import {
  createFileName,
  detectMimeType,
  getExpiryStatus,
  isDocumentNeededOn,
  suggestTitle,
  suggestType,
} from "./documents";

test.each([
  ["a PDF", createFileBytes("pdf"), "application/pdf"],
  ["a JPEG", createFileBytes("jpeg"), "image/jpeg"],
  ["a PNG", createFileBytes("png"), "image/png"],
  ["a HEIC", createFileBytes("heic"), "image/heic"],
  ["a 10-bit HEIC", Buffer.from("\x00\x00\x00\x18ftypheix"), "image/heic"],
  ["a PDF after a byte order mark", Buffer.from("\ufeff%PDF-1.7"), "application/pdf"],
  ["a PDF after blank lines", Buffer.from("\r\n\r\n%PDF-1.7"), "application/pdf"],
  ["a GIF", Buffer.from("GIF89a"), null],
  ["a ZIP that contains a PDF", Buffer.from("PK\x03\x04 %PDF-1.7"), null],
  ["a saved login page", Buffer.from("<!doctype html>"), null],
])("detects the type of %s", (_description, bytes, expectedType) => {
  expect(detectMimeType(bytes)).toBe(expectedType);
});

test.each([
  ["SCAN.PDF", "application/pdf", "SCAN.pdf"],
  ["photo.jpg", "image/png", "photo.png"],
  ["Bus at 7.30", "image/jpeg", "Bus at 7.30.jpg"],
] as const)("gives %s the extension of %s", (name, mimeType, expectedName) => {
  expect(createFileName(name, mimeType)).toBe(expectedName);
});

test("limits a file name to 255 characters", () => {
  expect(createFileName("x".repeat(300), "application/pdf")).toHaveLength(255);
});

test("suggests a composed title without the extension and underscores", () => {
  expect(suggestTitle("Vé_tàu  Huế.PDF".normalize("NFD"))).toBe("Vé tàu Huế");
});

test.each([
  ["my-PASSPORT-scan.jpg", "passport"],
  ["IMG_2041.jpg", null],
])("suggests a type for %s", (fileName, expectedType) => {
  expect(suggestType(fileName)).toBe(expectedType);
});

test.each([
  ["passport", "2027-03-03", "expired"],
  ["passport", "2027-03-04", "expiring"],
  ["passport", "2027-08-01", "expiring"],
  ["passport", "2027-10-01", "valid"],
  ["insurance", "2027-08-01", "valid"],
] as const)("on 2027-03-04, a %s that expires on %s is %s", (type, expiryDate, expectedStatus) => {
  expect(getExpiryStatus(type, expiryDate, "2027-03-04")).toBe(expectedStatus);
});

test.each([
  ["2027-03-03", false],
  ["2027-03-04", true],
  ["2027-03-05", true],
  ["2027-03-06", false],
])("the ticket of an overnight leg from 2027-03-04 is needed on %s: %s", (date, isExpected) => {
  expect(isDocumentNeededOn({ dayId: "2027-03-04", leg: { arrivalDayOffset: 1 } }, date)).toBe(isExpected);
});
