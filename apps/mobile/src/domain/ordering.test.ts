import { computeMoveKeys } from "./ordering";

test("changes only the moved row between distinct keys", () => {
  const siblings = [
    { id: "p", orderKey: "a0" },
    { id: "q", orderKey: "a1" },
  ];

  expect(computeMoveKeys(siblings, "r", 1)).toEqual([{ id: "r", orderKey: "a0V" }]);
});

test("also changes a follower whose key equals the previous row's", () => {
  const siblings = [
    { id: "p", orderKey: "a0" },
    { id: "q", orderKey: "a0" },
  ];

  expect(computeMoveKeys(siblings, "r", 1)).toEqual([
    { id: "r", orderKey: "a1" },
    { id: "q", orderKey: "a2" },
  ]);
});
