import { assertApiUrl } from "./assert-api-url";

test.each([undefined, "http://api.example.com"])("rejects a release build with the address %s", (url) => {
  expect(() => assertApiUrl({ NODE_ENV: "production", EXPO_PUBLIC_API_URL: url })).toThrow(
    "requires an https address",
  );
});

test("accepts a release build with an https address", () => {
  expect(() =>
    assertApiUrl({ NODE_ENV: "production", EXPO_PUBLIC_API_URL: "https://api.example.com" }),
  ).not.toThrow();
});

test("accepts a development build without an address", () => {
  expect(() => assertApiUrl({ NODE_ENV: "development" })).not.toThrow();
});
