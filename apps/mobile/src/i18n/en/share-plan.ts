export const sharePlan = {} as const;
