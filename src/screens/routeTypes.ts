import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ActivityRoutes } from './activities/routes';
import type { AuthRoutes } from './auth/routes';
import type { ReportingRoutes } from './reporting/routes';
import type { SettingsRoutes } from './settings/routes';

export type TabRoutes = {
  Activities: undefined;
  Progress: undefined;
  Sync: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AuthRoutes &
  ActivityRoutes &
  ReportingRoutes &
  SettingsRoutes;

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
