import { findActivity } from '../repositories/activityRepository';
import { useUserQuery } from './useUserQuery';

/** One activity with its project, team, shown status and totals. The data is null for an unknown id. */
export function useActivity(activityId: string) {
  return useUserQuery(['activity', activityId], ({ database, user }) =>
    findActivity(database, user.id, activityId),
  );
}
