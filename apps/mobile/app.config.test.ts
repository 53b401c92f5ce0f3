import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { dependencies } from "./package.json";

const MODULE_DIRECTORIES = ["node_modules", "../../node_modules"];
const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

function readExpoConfig(type, environment = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", type, "--json"],
    {
      cwd: __dirname,
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: "1",
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        ...environment,
      },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
  return JSON.parse(output);
}

/** Gradle merges these into the app's manifest, so introspection does not list them. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .flatMap((name) =>
      MODULE_DIRECTORIES.map((directory) =>
        join(__dirname, directory, name, "android/src/main/AndroidManifest.xml"),
      ),
    )
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, "utf8").matchAll(PERMISSION_PATTERN)].map((match) => match[1]));
}

describe("permissions", () => {
  let ios, android;

  beforeAll(() => {
    ({ ios, android } = readExpoConfig("introspect")._internal.modResults);
  });

  test("declares only the iOS permissions that the app uses", () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(keys.sort()).toEqual([
      "NSCameraUsageDescription",
      // expo-dev-launcher removes this key from a release build.
      "NSLocalNetworkUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test("declares no iOS entitlement", () => {
    expect(ios.entitlements).toEqual({});
  });

  test("declares no iOS background mode", () => {
    expect(ios.infoPlist).not.toHaveProperty("UIBackgroundModes");
  });

  test("declares only the Android permissions that the app uses", () => {
    const entries = android.manifest.manifest["uses-permission"].map((element) => element.$);
    const names = new Set([...entries.map((entry) => entry["android:name"]), ...listLibraryPermissions()]);
    for (const entry of entries) if (entry["tools:node"] === "remove") names.delete(entry["android:name"]);

    expect([...names].sort()).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.VIBRATE",
      "android.permission.WAKE_LOCK",
    ]);
  });
});

test("rejects a secret Mapbox token", () => {
  expect(() => readExpoConfig("public", { MAPBOX_ACCESS_TOKEN: "sk.example" })).toThrow("public token");
});
