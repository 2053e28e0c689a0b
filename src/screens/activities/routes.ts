import type { CalendarDate } from '@waypost/domain';
import type { TimeFormTarget } from '../../hooks/useTimeForm';
import { TimeEntriesScreen } from '../progress/TimeEntriesScreen';
import { ActivityDetailScreen } from './ActivityDetailScreen';
import { LogTimeScreen } from './LogTimeScreen';

export type ActivityRoutes = {
  ActivityDetail: { activityId: string };
  LogTime: TimeFormTarget & { date?: CalendarDate; minutes?: number };
  TimeEntries: undefined;
};

export const activityScreens = {
  ActivityDetail: ActivityDetailScreen,
  LogTime: LogTimeScreen,
  TimeEntries: TimeEntriesScreen,
};
