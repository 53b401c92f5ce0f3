import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";

const MARCH_TRIP = { startDate: "2027-03-01", endDate: "2027-03-05" };

const buildItem = (title: string, dayId: string) => ({ kind: "activity" as const, title, dayId });
const getSelectedTab = (device: Device) =>
  device.getByTestId(/^day-tab-/).and(device.page.getByRole("tab", { selected: true }));

async function addItem(device: Device, title: string, time?: string) {
  await device.pressTestId("add-item");
  await device.getByTestId("item-title-input").fill(title);
  if (time) await device.pickDateTime("item-time", time);
  await device.pressTestId("form-submit");
  await expect(device.getByText(title)).toBeInViewport();
}

async function changeDates(device: Device, { startDate, endDate }: { startDate?: string; endDate: string }) {
  await device.pressTestId("trip-menu");
  await device.pressTestId("menu-edit");
  if (startDate) await device.pickDateTime("trip-start", startDate);
  await device.pickDateTime("trip-end", endDate);
  await device.pressTestId("form-submit");
}

test(
  "a fresh install creates a trip with one day for each date",
  { tag: "@acceptance" },
  async ({ device }) => {
    await expect(device.getByText("No trips yet")).toBeVisible();

    await device.pressTestId("create-trip");
    await device.getByTestId("trip-name").fill("Hanoi loop");
    await device.pickDateTime("trip-start", "2027-03-01");
    await device.pickDateTime("trip-end", "2027-03-05");
    await device.pressTestId("trip-currency");
    await device.pressTestId("option-VND");
    await device.pressTestId("form-submit");

    await expect(device.getByTestId(/^day-tab-/)).toHaveText(["Mon1", "Tue2", "Wed3", "Thu4", "Fri5"]);
    await expect(device.getByTestId("day-title")).toHaveText(["Day 1", "Day 2", "Day 3", "Day 4", "Day 5"]);
  },
);

test("an order dragged offline survives a restart", { tag: "@acceptance" }, async ({ device }) => {
  await device.openSampleTrip("itinerary", { trip: MARCH_TRIP });
  await device.goOffline();
  await device.pressTestId("day-tab-2027-03-02");
  for (const title of ["Pho", "Museum", "Market"]) await addItem(device, title);

  await device.dragRow("Market", device.getByText("Pho"));
  await expect(device.getByTestId("item-title")).toHaveText(["Market", "Pho", "Museum"]);
  // The day picker reads the database, so it opens only after the write has committed.
  await device.pressTestId("add-item");
  await device.pressTestId("item-day");
  await expect(device.getByTestId("sheet")).toBeVisible();
  await device.launchApp();
  await device.pressTestId("trip-card");

  await expect(device.getByTestId(/^(day|item)-title$/)).toHaveText([
    "Day 1",
    "Day 2",
    "Market",
    "Pho",
    "Museum",
    "Day 3",
    "Day 4",
    "Day 5",
  ]);
});

test("a drag moves an item to another day", async ({ device }) => {
  const items = [
    buildItem("Pho", "2027-03-04"),
    buildItem("Museum", "2027-03-05"),
    buildItem("Market", "2027-03-05"),
  ];
  await device.openSampleTrip("itinerary", { trip: MARCH_TRIP, items });

  await device.dragRow("Pho", device.getByText("Museum"));

  await expect(device.getByTestId(/^(day|item)-title$/)).toContainText([
    "Day 4",
    "Day 5",
    "Museum",
    "Pho",
    "Market",
  ]);
});

test("the day strip follows and drives the list on day 100 of a long trip", async ({ device }) => {
  await device.openSampleTrip("itinerary", {
    kind: "usual",
    trip: { startDate: "2026-11-25", endDate: "2027-03-24" },
  });
  await expect(device.getByText("Today, Thu 4 Mar")).toBeInViewport();
  await expect(getSelectedTab(device)).toHaveAccessibleName("Day 100, Today, Thu 4 Mar");

  await device.pressTestId("day-tab-2027-03-01");
  await expect(device.getByText("Mon 1 Mar")).toBeInViewport();

  await device.getByTestId("itinerary-list").hover();
  await device.page.mouse.wheel(0, -100_000);
  await expect(getSelectedTab(device)).toHaveAccessibleName("Day 1, Wed 25 Nov");
});

test("a time planned in Los Angeles reads the same in Hanoi", async ({ createDevice }) => {
  const device = await createDevice({ timezoneId: undefined });
  const session = await device.page.context().newCDPSession(device.page);
  await session.send("Emulation.setTimezoneOverride", { timezoneId: "America/Los_Angeles" });
  await device.openSampleTrip("itinerary?date=2027-03-02", { trip: MARCH_TRIP });
  await addItem(device, "Train", "08:00");

  await session.send("Emulation.setTimezoneOverride", { timezoneId: "Asia/Ho_Chi_Minh" });
  await device.restartApp();
  await device.getByText("Train").click();

  await expect(device.getByTestId("item-day")).toHaveAccessibleName("Day: Tue 2 Mar");
  await expect(device.getByTestId("item-time")).toHaveAccessibleName("Time: 08:00");
});

test("a day gets a destination, a searched place and a dropped pin", async ({ device }) => {
  await device.openSampleTrip("itinerary");
  await device.pressTestId("day-menu-2027-03-04");
  await device.pressTestId("menu-destination");
  await device.getByTestId("destination-search").fill("hue");
  await device.pressTestId("destination-hue");
  await expect(device.getByText("Day 4 · Hue")).toBeInViewport();

  await device.pressTestId("add-item");
  await device.pressTestId("item-place");
  await device.getByTestId("place-search").fill("imperial");
  await device.pressTestId("place-hue-imperial-city");
  await device.pressTestId("form-submit");

  await device.pressTestId("add-item");
  await device.pressTestId("item-place");
  await device.pressTestId("picker-mode-pin");
  await device.pressTestId("pin-map");
  await device.getByTestId("pin-name").fill("Bike rental");
  await device.pressTestId("pin-submit");
  await device.pressTestId("form-submit");

  await expect(device.getByTestId("item-title")).toHaveText(["Imperial City", "Bike rental"]);
  await expect(device.getByText(/^About \d+ min · [\d.]+ km$/)).toBeInViewport();
});

test("the list stays on its day after an item is deleted in its form", async ({ device }) => {
  await device.openSampleTrip("itinerary?date=2027-03-05", { kind: "showcase" });
  await device.getByText("Venus Sapa Hostel").click();

  await device.pressTestId("delete-item");

  await expect(device.getByText("Cat Cat Village")).toBeInViewport();
  await expect(getSelectedTab(device)).toHaveAccessibleName("Day 5, Fri 5 Mar");
});

test("a list that opened on day 1 keeps its offset when its height changes", async ({ device }) => {
  const items = Array.from({ length: 30 }, (_, index) => buildItem(`Stop ${index}`, "2027-03-02"));
  await device.openSampleTrip("itinerary?date=2027-03-01", { trip: MARCH_TRIP, items });
  await device.getByTestId("itinerary-list").hover();
  await device.page.mouse.wheel(0, 900);
  await expect(getSelectedTab(device)).toHaveAccessibleName("Day 2, Tue 2 Mar");

  await device.page.getByRole("button", { name: "Move Stop 12" }).click();
  await device.pressTestId("menu-delete");

  await expect(device.getByText("Stop 12")).toBeHidden();
  await expect(device.getByTestId("sheet")).toBeHidden();
  await expect(device.getByText("Stop 11")).toBeInViewport();
});

test.describe("the day strip of a trip that is shortened and then extended", () => {
  test.beforeEach(async ({ device }) => {
    await device.openSampleTrip("itinerary?date=2027-03-21", { trip: { endDate: "2027-03-21" } });
    await changeDates(device, { endDate: "2027-03-05" });
    await expect(device.getByTestId(/^day-tab-/)).toHaveCount(5);
    await changeDates(device, { endDate: "2027-03-15" });
  });

  test("shows the added days", async ({ device }) => {
    await expect(device.getByTestId("day-tab-2027-03-06")).toBeInViewport();
  });

  test("shows the selected day", async ({ device }) => {
    await expect(getSelectedTab(device)).toBeInViewport();
  });
});

test("the list follows an item that a new time moves out of view", async ({ device }) => {
  const items = Array.from({ length: 12 }, (_, index) => ({
    ...buildItem(`Stop ${index}`, "2027-03-04"),
    time: `${10 + index}:00`,
  }));
  await device.openSampleTrip("itinerary", { items });

  await device.getByText("Stop 0").click();
  await device.pickDateTime("item-time", "23:00");
  await device.pressTestId("form-submit");

  await expect(device.getByTestId("item-form-screen")).toBeHidden();
  await expect(device.getByText("Stop 0")).toBeInViewport();
});

test("the day picker of a long trip opens on the item's day", async ({ device }) => {
  await device.openSampleTrip("item/new?date=2027-04-20", { trip: { endDate: "2027-05-31" } });

  await device.pressTestId("item-day");

  await expect(device.getByTestId("option-2027-04-20")).toBeInViewport();
});

test("a trip that moves into the past opens on its last day", async ({ device }) => {
  await device.openSampleTrip("itinerary", { trip: MARCH_TRIP });

  await changeDates(device, { startDate: "2027-01-01", endDate: "2027-01-05" });

  await expect(device.getByTestId("day-2027-01-05")).toBeInViewport();
  await expect(device.getByTestId("day-2027-01-04")).not.toBeInViewport({ ratio: 0.1 });
  await expect(getSelectedTab(device)).toHaveAccessibleName("Day 5, Tue 5 Jan");
});
