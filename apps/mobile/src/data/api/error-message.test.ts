import "@/i18n";

import openApi from "../../../../server/openapi.json";
import { getApiErrorMessage } from "./error-message";
import { ApiError } from "./errors";

const GENERAL_MESSAGE = "That didn't work, and nothing was changed. Try again.";

const getRejectionMessage = (details) => getApiErrorMessage(new ApiError("rejected", details));

function listDocumentedCodes() {
  const operations = Object.values(openApi.paths).flatMap(Object.values);
  const codeLists = operations.map(({ description = "" }) => description.split(/Error codes?:/)[1] ?? "");
  return [...new Set(codeLists.join().match(/(?<=`)\w+(?=`)/g))];
}

test.each(listDocumentedCodes())("has a message for the server's code %s", (code) => {
  expect(getRejectionMessage({ code })).not.toBe(GENERAL_MESSAGE);
});

test("gives an unknown code the general message", () => {
  expect(getRejectionMessage({ code: "addedLater" })).toBe(GENERAL_MESSAGE);
});

test.each([
  [20, "Too many tries. Try again in 1 minute."],
  [481, "Too many tries. Try again in 9 minutes."],
  [7_000, "Too many tries. Try again in 2 hours."],
])("rounds a Retry-After of %d seconds up", (retryAfterSeconds, expectedMessage) => {
  expect(getRejectionMessage({ code: "rateLimited", retryAfterSeconds })).toBe(expectedMessage);
});

test("reports a missing response as offline", () => {
  expect(getApiErrorMessage(new ApiError("offline"))).toBe("You're offline. Connect and try again.");
});
