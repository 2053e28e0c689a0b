export type AuthRoutes = {};

export const authScreens = {};
