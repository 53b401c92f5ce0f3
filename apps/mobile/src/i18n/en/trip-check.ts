export const tripCheck = {} as const;
