export { EditTripScreen } from "./EditTripScreen";
export { NewTripScreen } from "./NewTripScreen";
