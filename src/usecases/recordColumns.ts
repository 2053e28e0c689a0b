import { v4 as createUuid } from 'uuid';
import type { UserContext } from './userContext';

/** The columns that every new record has. */
export function createRecordColumns(
  { user, services }: UserContext,
  activityId: string,
) {
  return {
    id: createUuid(),
    activityId,
    userId: user.id,
    createdAt: services.clock.getNow().toISOString(),
  };
}
