export { ClassicRouteScreen } from "./ClassicRouteScreen";
export { ClassicRoutesScreen } from "./ClassicRoutesScreen";
