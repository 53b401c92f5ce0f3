import { extractEmailCode, formatInviteCode, parseInviteCode } from "./codes";

test.each([
  ["012", "012"],
  [" 012 345 ", "012345"],
  ["012-345", "012345"],
  ["Valid for 10 minutes: 012345.", "012345"],
  ["no digits", ""],
])("extracts the email code from %j", (text, expectedCode) => {
  expect(extractEmailCode(text)).toBe(expectedCode);
});

test.each([
  "K7QM4XPD",
  " k7qm 4xpd ",
  "k7qm-4xpd.",
  "slowboat://join?code=K7QM4XPD",
  "Join “Laos” on Slowboat: slowboat://join?code=K7QM4XPD\nOr enter K7QM 4XPD",
])("parses the invite code in %j", (text) => {
  expect(parseInviteCode(text)).toBe("K7QM4XPD");
});

test.each(["", "K7QM 4XP", "K7QM 4XPD 2"])("returns null for the invite code %j", (text) => {
  expect(parseInviteCode(text)).toBeNull();
});

test("formats an invite code in two groups", () => {
  expect(formatInviteCode("K7QM4XPD")).toBe("K7QM 4XPD");
});
