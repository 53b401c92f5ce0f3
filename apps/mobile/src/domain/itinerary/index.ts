export * from "./date-changes";
export * from "./legs";
export * from "./limits";
export * from "./moves";
export * from "./schedule";
export * from "./time-zones";
export * from "./timing";
export * from "./types";
