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

test("a restart opens the database while the previous page's worker is still busy", async ({ device }) => {
  await device.loadSampleTrip({ trip: { name: "Hanoi loop" } });
  await device.page.workers()[0].evaluate(() => {
    const endTime = Date.now() + 4_000;
    setTimeout(() => {
      while (Date.now() < endTime);
    });
  });

  await device.restartApp();

  await expect(device.getByText("Hanoi loop")).toBeVisible();
});
