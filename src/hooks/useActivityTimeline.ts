import { listMemberMinutes } from '../repositories/timeEntryRepository';
import {
  listActivityDrafts,
  listTimelineRecords,
} from '../repositories/timelineRepository';
import { useUserQuery } from './useUserQuery';

export function useTimelineRecords(activityId: string) {
  return useUserQuery(['timeline', activityId], ({ database }) =>
    listTimelineRecords(database, activityId),
  );
}

export function useActivityDrafts(activityId: string) {
  return (
    useUserQuery(['activityDrafts', activityId], ({ database }) =>
      listActivityDrafts(database, activityId),
    ).data ?? []
  );
}

export function useMemberMinutes(activityId: string) {
  return (
    useUserQuery(['memberMinutes', activityId], ({ database }) =>
      listMemberMinutes(database, activityId),
    ).data ?? []
  );
}
