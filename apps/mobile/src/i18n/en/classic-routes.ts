export const classicRoutes = {} as const;
