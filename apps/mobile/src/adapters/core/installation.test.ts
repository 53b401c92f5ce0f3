import { File, Paths } from "expo-file-system";

import { getInstallationId } from "./installation";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

test("returns the same id on every call", () => {
  const firstId = getInstallationId();

  expect(getInstallationId()).toBe(firstId);
});

test("creates another id when the cache file is absent, as after a system restore", () => {
  const firstId = getInstallationId();

  new File(Paths.cache, "installation-id").delete();

  expect(getInstallationId()).not.toBe(firstId);
});
