import vectors from "../../../../server/tests/content/fixtures/search-vectors.json";
import { buildSearchTokens, findMatches, parseQuery } from ".";

const searchNames = (names, query) => findMatches(names, query, (name) => buildSearchTokens([name], []));

test.each(vectors)("normalizes $text as the server does", ({ text, normalized, terms }) => {
  expect(parseQuery(text)).toEqual({ phrase: normalized, terms });
});

test("ranks a whole name, then a name's start, a word's start and a substring", () => {
  expect(searchNames(["Kophoto", "Old Pho", "Pho 10", "Phở"], "pho")).toEqual([
    "Phở",
    "Pho 10",
    "Old Pho",
    "Kophoto",
  ]);
});

test.each([
  ["an insertion", "bangkkok"],
  ["a deletion", "bankok"],
  ["a substitution", "bangcok"],
  ["a transposition", "bagnkok"],
])("tolerates %s", (_, query) => {
  expect(searchNames(["Hanoi", "Bangkok"], query)).toEqual(["Bangkok"]);
});

test("omits similar names when one matches exactly", () => {
  expect(searchNames(["Kampot", "Kampong"], "kampot")).toEqual(["Kampot"]);
});

test("matches words in any order", () => {
  expect(searchNames(["Hanoi Backpackers Hostel", "Hue Hostel"], "hostels in hanoi")).toEqual([
    "Hanoi Backpackers Hostel",
  ]);
});

test("treats pattern syntax as punctuation", () => {
  expect(searchNames(["Hanoi", "Hue"], "(han.oy*")).toEqual(["Hanoi"]);
});
