import { AboutScreen } from './AboutScreen';

export type SettingsRoutes = { About: undefined };

export const settingsScreens = { About: AboutScreen };
