export { useFinishedTripReview, useReviewRequest } from "./useReviewRequest";
