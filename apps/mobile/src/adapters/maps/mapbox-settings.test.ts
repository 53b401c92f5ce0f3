import { configureMapbox } from "./mapbox-settings";

test("turns telemetry off once the access token is set", async () => {
  const calls = [];
  const mapbox = {
    async setAccessToken(accessToken) {
      await Promise.resolve();
      calls.push(`accessToken=${accessToken}`);
    },
    setTelemetryEnabled: (isEnabled) => calls.push(`telemetry=${isEnabled}`),
  };

  await configureMapbox(mapbox, "pk.test");

  expect(calls).toEqual(["accessToken=pk.test", "telemetry=false"]);
});
