import { buildExcerpt, GUIDE_SECTIONS, listGuideTopics, searchTopics, splitTopics } from "./guides";

const topics = listGuideTopics({
  country: "VN",
  name: "Vietnam",
  sections: {
    ...Object.fromEntries(GUIDE_SECTIONS.map((section) => [section, ""])),
    visa: "## Entry\n\nGet an **e-visa** [online](https://example.test) and never overstay.\n\n## Overstaying\n\n- A fine",
    food: "Eat *phở*.",
  },
});
const findLocations = (query) =>
  searchTopics(topics, query).map(({ section, index }) => `${section}/${index}`);

test("splits a section only at second-level headings", () => {
  expect(splitTopics("Intro\n\n## A\n\n### B\n\n## C")).toEqual(["Intro", "## A\n\n### B", "## C"]);
});

test("removes markup and link targets from a topic's text", () => {
  expect(topics[0].text).toBe("Get an e-visa online and never overstay.");
});

test("ranks a match in a heading above one in the text", () => {
  expect(findLocations("overstay")).toEqual(["visa/1", "visa/0"]);
});

test.each(["evisa", "E-Visa"])("finds a hyphenated word by %s", (query) => {
  expect(findLocations(query)).toEqual(["visa/0"]);
});

test("ignores diacritics", () => {
  expect(findLocations("pho")).toEqual(["food/0"]);
});

test("finds nothing for a query without letters", () => {
  expect(findLocations("%")).toEqual([]);
});

test("starts an excerpt eight words before the match", () => {
  const words = buildExcerpt("Other line\n1 2 3 4 5 6 7 8 9 10 helmets, always", "helmet");

  expect(words.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(" ")).toBe(
    "… 3 4 5 6 7 8 9 10 [helmets,] always",
  );
});
