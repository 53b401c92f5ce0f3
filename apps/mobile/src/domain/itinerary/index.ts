export * from "./date-changes";
export * from "./limits";
export * from "./moves";
export * from "./schedule";
export * from "./timing";
export * from "./types";
