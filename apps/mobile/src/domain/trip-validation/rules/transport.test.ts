import { buildContext, buildLeg, buildStay } from "../testing/builders";
import { findLegOverlaps, findMissingTransport } from "./transport";

describe("findMissingTransport", () => {
  const days = { "2027-03-01": "hanoi", "2027-03-02": "hanoi", "2027-03-03": "hue" };
  const listGaps = (options) =>
    findMissingTransport(buildContext({ days, ...options })).map(
      ({ from, to, date }) => `${from.id} ${to.id} ${date}`,
    );

  test("reports a change of destination without a leg", () => {
    expect(listGaps()).toEqual(["hanoi hue 2027-03-03"]);
  });

  test("accepts a leg on the day of the change", () => {
    expect(listGaps({ items: [buildLeg("2027-03-03", "hanoi", "hue")] })).toEqual([]);
  });

  test("accepts a night ride on a day named after its origin", () => {
    expect(listGaps({ items: [buildLeg("2027-03-02", "hanoi", "hue", { arrivalDayOffset: 1 })] })).toEqual(
      [],
    );
  });

  test("reports the missing part of a connection", () => {
    expect(listGaps({ items: [buildLeg("2027-03-03", "hanoi", "hoi-an")] })).toEqual([
      "hoi-an hue 2027-03-03",
    ]);
  });

  test("lets a leg without endpoints account for one change only", () => {
    expect(
      listGaps({ days: { ...days, "2027-03-04": "hoi-an" }, items: [buildLeg("2027-03-03", null, null)] }),
    ).toEqual(["hue hoi-an 2027-03-04"]);
  });

  test("suggests the previous day if the traveller checks out then and has no bed", () => {
    expect(listGaps({ items: [buildStay("2027-03-01", 1)] })).toEqual(["hanoi hue 2027-03-02"]);
  });

  test("ignores a change that has passed", () => {
    expect(listGaps({ today: "2027-03-04" })).toEqual([]);
  });
});

describe("findLegOverlaps", () => {
  const nightTrain = buildLeg("2027-03-02", "hanoi", "hue", {
    time: "20:00",
    arrivalTime: "09:00",
    arrivalDayOffset: 1,
  });
  const listOverlaps = (...items) => findLegOverlaps(buildContext({ items })).map(({ item }) => item.id);

  test("reports a leg that leaves before the previous one arrives", () => {
    expect(listOverlaps(nightTrain, buildLeg("2027-03-03", "hue", "hoi-an", { time: "08:59" }))).toEqual([
      "hue-hoi-an",
    ]);
  });

  test("accepts a departure at the arrival time", () => {
    expect(listOverlaps(nightTrain, buildLeg("2027-03-03", "hue", "hoi-an", { time: "09:00" }))).toEqual([]);
  });

  test("accepts an untimed leg on the arrival day", () => {
    expect(listOverlaps(nightTrain, buildLeg("2027-03-03", "hue", "hoi-an"))).toEqual([]);
  });

  test("reports an untimed leg before the arrival day", () => {
    expect(listOverlaps(nightTrain, buildLeg("2027-03-02", "hue", "hoi-an"))).toEqual(["hue-hoi-an"]);
  });

  test("compares across an untimed leg", () => {
    expect(
      listOverlaps(
        nightTrain,
        buildLeg("2027-03-03", null, null),
        buildLeg("2027-03-03", "hue", "hoi-an", { time: "08:00" }),
      ),
    ).toEqual(["hue-hoi-an"]);
  });

  test("compares times in different zones", () => {
    const train = buildLeg("2027-03-02", null, "banyuwangi", { arrivalTime: "10:00" });

    expect(listOverlaps(train, buildLeg("2027-03-02", "gilimanuk", "hue", { time: "10:30" }))).toEqual([
      "gilimanuk-hue",
    ]);
  });
});
