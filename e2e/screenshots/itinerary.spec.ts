import { expect, test } from "../support/fixtures";

test("itinerary", async ({ device }) => {
  await device.changePreferences({ passportCountry: "GB" });
  await device.openSampleTrip("itinerary", { kind: "showcase" });
  await expect(device.getByText("Bún chả lunch")).toBeInViewport();
  await device.saveScreenshot("itinerary");

  await device.pressTestId("day-menu-2027-03-04");
  await device.saveScreenshot("itinerary-day-menu");
  await device.pressTestId("menu-extra-night");
  await device.saveScreenshot("itinerary-extra-night");
  await device.pressTestId("cancel");

  await device.getByText("Sleeper bus to Sa Pa").click();
  await device.saveScreenshot("itinerary-form-transport");
  await device.pressTestId("back");

  await device.pressTestId("show-map-2027-03-04");
  await device.pressTestId("day-tab-2027-03-03");
  await device.saveScreenshot("itinerary-map");
  await device.pressTestId("day-tab-2027-03-05");
  await device.pressTestId("show-list");
  await device.saveScreenshot("itinerary-stay");

  await device.page.getByRole("button", { name: "Move Venus Sapa Hostel" }).click();
  await device.saveScreenshot("itinerary-item-menu");
  await device.pressTestId("menu-edit");
  await device.saveScreenshot("itinerary-form-stay");
  await device.pressTestId("delete-item");
  await expect(device.getByText("Cat Cat Village")).toBeInViewport();
  await expect(device.getByText("Venus Sapa Hostel")).toBeHidden();
  await device.saveScreenshot("itinerary-undo");

  await device.pressTestId("trip-menu");
  await device.pressTestId("menu-edit");
  await device.pickDateTime("trip-start", "2027-03-03");
  await device.pressTestId("form-submit");
  await device.saveScreenshot("itinerary-shift");
  await device.pressTestId("option-shift");
  await device.saveScreenshot("itinerary-shorten");
});

test("itinerary states", async ({ device }) => {
  await device.openSampleTrip("itinerary", {
    trip: { name: "Hanoi loop", cover: "old-quarter", startDate: "2027-04-05" },
  });
  await expect(device.getByTestId("itinerary-list")).toBeVisible();
  await device.saveScreenshot("itinerary-empty");
  await device.pressTestId("add-item");
  await device.pressTestId("form-submit");
  await device.saveScreenshot("itinerary-form-error");

  const items = [
    {
      dayId: "2027-03-04",
      kind: "activity" as const,
      time: "06:00",
      title: "Sunrise kayak through the caves with the crew from the hostel",
      note: "Bring a dry bag",
    },
    { dayId: "2027-03-09", kind: "text" as const, title: "Pick up the laundry" },
  ];
  await device.launchApp();
  await device.openSampleTrip("itinerary", { items });
  await expect(device.getByTestId("itinerary-list")).toBeVisible();
  await device.saveScreenshot("itinerary-outside-dates");

  await device.pressTestId("back");
  await device.openSampleTrip("itinerary", { items, trip: { readOnlyReason: "removed" } });
  await expect(device.getByTestId("itinerary-list")).toBeVisible();
  await device.saveScreenshot("itinerary-read-only");
  await device.getByTestId("item").first().click();
  await device.saveScreenshot("itinerary-read-only-item");

  const tripId = await device.loadSampleTrip({ trip: { startDate: "2026-06-01" } });
  await device.launchApp();
  await expect(device.getByTestId("trip-card").first()).toBeVisible();
  await device.changeSettings({ hasDatabaseDelay: true });
  await device.openPath(`/trips/${tripId}/itinerary`);
  await device.saveScreenshot("itinerary-loading");
});
