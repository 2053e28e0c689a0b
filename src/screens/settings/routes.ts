export type SettingsRoutes = {};

export const settingsScreens = {};
