import { screen } from "expo-router/testing-library";

import { buildFixturePack } from "@dev/fake-api/content";
import { loadSampleTrip } from "@dev/samples";
import { enterText, pressTestId, renderApp } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { getDatabase } from "@/data/database";
import { getPreferencesStore } from "@/data/preferences";
import { listPackSummaries, savePack } from "@/data/repositories/country-packs";

async function renderVietnamGuide(passportCountry) {
  const services = await createTestServices();
  getPreferencesStore(services).setState({ passportCountry });
  await renderApp("/guides/VN", services);
  return screen.findByTestId("entry-rule");
}

test("shows a sourced entry rule with its note, source and date", async () => {
  expect(await renderVietnamGuide("GB")).toHaveTextContent(
    /45 days, no visa.*Check the date on your stamp.*Source: UK Foreign Office.*24 Nov 2026/,
  );
});

test("marks an estimated entry rule", async () => {
  expect(await renderVietnamGuide("AU")).toHaveTextContent(/90 days with an e-visa.*Estimate from/);
});

test("reports a passport without a rule as unknown", async () => {
  expect(await renderVietnamGuide("KE")).toHaveTextContent(/We don't have your rule/);
});

test("updates an outdated pack from its card", async () => {
  const services = await createTestServices();
  await getDatabase(services).write((context) =>
    savePack(context, { ...buildFixturePack("VN"), version: 0 }),
  );
  await renderApp("/handbook", services);
  expect(await screen.findByText("Update ready")).toBeOnTheScreen();

  await pressTestId("pack-VN");

  expect(await screen.findByText("Saved offline")).toBeOnTheScreen();
});

test("shows a guide's pack button as disabled while the packs load", async () => {
  const services = await createTestServices();
  const database = getDatabase(services);
  const { read } = database;
  database.read = (task) => (task === listPackSummaries ? new Promise(() => {}) : read(task));

  await renderApp("/guides/VN", services);

  expect(await screen.findByLabelText("Checking whether Vietnam is saved")).toBeDisabled();
});

test("dials an emergency number of the trip's country", async () => {
  const services = await createTestServices();
  await loadSampleTrip(services, { trip: { countries: ["TH"] } });
  await renderApp("/tools/emergency", services);
  await pressTestId("call-touristPolice");

  expect(services.openExternalUrl).toHaveBeenCalledWith("tel:1155");
});

test("shows the number when the phone cannot dial", async () => {
  await renderApp(
    "/tools/emergency",
    await createTestServices({ openExternalUrl: () => Promise.reject(new Error("No dialler")) }),
  );
  await pressTestId("call-police");

  expect(screen.getByText("This phone couldn't start the call. Dial 113.")).toBeOnTheScreen();
});

test("shows a tapped phrase in large type", async () => {
  await renderApp("/tools/phrases?country=VN");
  await pressTestId("phrase-1");

  expect(screen.getByTestId("large-phrase")).toHaveTextContent("Cảm ơn");
});

test.each([
  ["1.2.3", "Enter an amount in VND, such as 1,250."],
  ["9999999999", "The limit is ₫1,000,000,000."],
])("the converter explains why it refuses %s", async (text, expectedMessage) => {
  await renderApp("/tools/converter");
  await enterText("converter-amount", text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
