export * from "./CurrentTripProvider";
export * from "./format";
export * from "./navigation";
export * from "./queries";
export * from "./ReadOnlyRedirect";
export * from "./SyncBadge";
export * from "./useAddedToast";
export * from "./useTripPicker";
