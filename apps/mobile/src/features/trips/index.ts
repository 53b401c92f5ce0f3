export * from "./CurrentTripProvider";
export * from "./format";
export * from "./queries";
export * from "./SyncBadge";
export * from "./useTripPicker";
