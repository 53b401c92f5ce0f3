export { useSharePlanAction } from "./useSharePlanAction";
