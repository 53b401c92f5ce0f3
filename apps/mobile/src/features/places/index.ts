export * from "./DestinationRow";
export * from "./detail/PlaceScreen";
export * from "./pickers/useDestinationPicker";
export * from "./pickers/usePlacePicker";
export * from "./PlaceRow";
export * from "./presentation";
export * from "./search/PlaceSearchScreen";
