export { EditTripScreen } from "./EditTripScreen";
export { NewTripScreen } from "./NewTripScreen";
export { useSyncBeforeShift } from "./useSyncBeforeShift";
