export * from "./map-area-hooks";
export * from "./MapAreaList";
export * from "./MapAreaRow";
export * from "./RouteMap";
export * from "./TripOverviewScreen";
export * from "./useFirstLocation";
export * from "./useOpenDirections";
export * from "./useUserLocation";
