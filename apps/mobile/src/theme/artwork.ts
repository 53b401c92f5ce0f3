const COVERS = {
  bungalow: require("../../assets/covers/bungalow.webp"),
  "cave-river": require("../../assets/covers/cave-river.webp"),
  "city-skyline": require("../../assets/covers/city-skyline.webp"),
  "coastal-train": require("../../assets/covers/coastal-train.webp"),
  coffee: require("../../assets/covers/coffee.webp"),
  "golden-temple": require("../../assets/covers/golden-temple.webp"),
  guesthouse: require("../../assets/covers/guesthouse.webp"),
  "highland-lake": require("../../assets/covers/highland-lake.webp"),
  "hostel-dorm": require("../../assets/covers/hostel-dorm.webp"),
  "imperial-gate": require("../../assets/covers/imperial-gate.webp"),
  "island-beach": require("../../assets/covers/island-beach.webp"),
  "jungle-waterfall": require("../../assets/covers/jungle-waterfall.webp"),
  "karst-bay": require("../../assets/covers/karst-bay.webp"),
  kayak: require("../../assets/covers/kayak.webp"),
  "khmer-temple": require("../../assets/covers/khmer-temple.webp"),
  "lantern-town": require("../../assets/covers/lantern-town.webp"),
  "mountain-pass": require("../../assets/covers/mountain-pass.webp"),
  museum: require("../../assets/covers/museum.webp"),
  "night-market": require("../../assets/covers/night-market.webp"),
  "noodle-bowl": require("../../assets/covers/noodle-bowl.webp"),
  "old-quarter": require("../../assets/covers/old-quarter.webp"),
  "rice-plate": require("../../assets/covers/rice-plate.webp"),
  "rice-terraces": require("../../assets/covers/rice-terraces.webp"),
  "river-slowboat": require("../../assets/covers/river-slowboat.webp"),
  "sleeper-bus": require("../../assets/covers/sleeper-bus.webp"),
  volcano: require("../../assets/covers/volcano.webp"),
};

export const ILLUSTRATIONS = {
  "all-settled": require("../../assets/empty-states/all-settled.webp"),
  "no-checklists": require("../../assets/empty-states/no-checklists.webp"),
  "no-documents": require("../../assets/empty-states/no-documents.webp"),
  "no-expenses": require("../../assets/empty-states/no-expenses.webp"),
  "no-notes": require("../../assets/empty-states/no-notes.webp"),
  "no-results": require("../../assets/empty-states/no-results.webp"),
  "no-trips": require("../../assets/empty-states/no-trips.webp"),
  offline: require("../../assets/empty-states/offline.webp"),
};

export const APP_ICON: number = require("../../assets/brand/icon.png");

export type CoverName = keyof typeof COVERS;
export type IllustrationName = keyof typeof ILLUSTRATIONS;

export const COVER_NAMES = Object.keys(COVERS) as CoverName[];
export const DEFAULT_COVER: CoverName = "river-slowboat";

/** `name` can come from a newer catalog or app version, so an unknown name gets the default cover. */
export function getCoverSource(name: string): number {
  return COVERS[COVER_NAMES.find((coverName) => coverName === name) ?? DEFAULT_COVER];
}
