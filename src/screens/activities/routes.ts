export type ActivityRoutes = {};

export const activityScreens = {};
