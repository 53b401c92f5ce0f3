import { createDirectionsUrl } from "./directions";

const TARGET = { name: "Pho (24h) & Bar", lat: 21.03, lon: 105.85 };

test.each([
  ["ios", "26.0", "https://maps.apple.com/directions?destination=21.03,105.85"],
  ["ios", "18.4", "https://maps.apple.com/directions?destination=21.03,105.85"],
  ["ios", "18.3.2", "https://maps.apple.com/?daddr=21.03,105.85"],
  ["android", 35, "geo:0,0?q=21.03,105.85(Pho%20%2824h%29%20%26%20Bar)"],
])("links to the map app of %s %s", (OS, Version, expectedUrl) => {
  expect(createDirectionsUrl(TARGET, { OS, Version })).toBe(expectedUrl);
});
