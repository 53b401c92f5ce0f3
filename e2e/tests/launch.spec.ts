import { shareTrip } from "../support/accounts";
import { expect, test } from "../support/fixtures";

test("launch shows a signed-in traveller's trip while no request is answered", async ({ device }) => {
  await device.openSampleTrip("members", { kind: "showcase" });
  await shareTrip(device);
  const pendingRequests = [];
  await device.page.goto("about:blank");
  await device.page.route(`${process.env.API_URL}/**`, (route) => void pendingRequests.push(route.request()));

  await device.launchApp();

  await expect(device.getByTestId("today-budget-value")).toBeVisible();
  await expect.poll(() => pendingRequests.length).toBeGreaterThan(0);
  // A launch that awaited a request would continue only after that request's timeout.
  expect(pendingRequests.filter((request) => request.failure() !== null)).toEqual([]);
});
