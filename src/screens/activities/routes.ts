import type { TimeFormTarget } from '../../usecases/openTimeDraft';
import { TimeEntriesScreen } from '../progress/TimeEntriesScreen';
import { ActivityDetailScreen } from './ActivityDetailScreen';
import { LogTimeScreen } from './LogTimeScreen';

export type ActivityRoutes = {
  ActivityDetail: { activityId: string };
  LogTime: TimeFormTarget;
  TimeEntries: undefined;
};

export const activityScreens = {
  ActivityDetail: ActivityDetailScreen,
  LogTime: LogTimeScreen,
  TimeEntries: TimeEntriesScreen,
};
