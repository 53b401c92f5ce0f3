export { MembersScreen } from "./MembersScreen";
