export { JoinScreen } from "./join/JoinScreen";
export { MembersScreen } from "./MembersScreen";
export { isTripOwner, listOtherAccountHolders } from "./ownership";
export { RejectedChangesScreen } from "./sync/RejectedChangesScreen";
export { TripStatusBanner } from "./sync/TripStatusBanner";
export { useTripRequest } from "./useTripRequest";
