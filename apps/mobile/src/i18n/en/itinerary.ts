export const itinerary = {} as const;
