import { createDeviceLocation } from "./location";

test.each([
  ["android", "granted", "undetermined"],
  ["android", "denied", "denied"],
  ["ios", "granted", "denied"],
])("on %s, a denied status after the answer %s is %s", async (platform, answer, expectedPermission) => {
  const values = new Map();
  const storage = { getItem: (key) => values.get(key), setItem: (key, value) => values.set(key, value) };
  const sdk = {
    requestForegroundPermissionsAsync: async () => ({ status: answer }),
    getForegroundPermissionsAsync: async () => ({ status: "denied" }),
  };
  const location = createDeviceLocation(sdk, storage, platform);

  await location.requestPermission();

  expect(await location.getPermission()).toBe(expectedPermission);
});
