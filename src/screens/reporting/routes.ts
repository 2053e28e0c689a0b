export type ReportingRoutes = {};

export const reportingScreens = {};
