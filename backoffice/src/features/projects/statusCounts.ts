import { ACTIVITY_STATUSES, type ActivityStatus } from '@waypost/domain';

export type StatusCounts = Record<ActivityStatus, number>;

/** Finished work first, so that a stacked bar fills from its start. */
export const STACKED_STATUSES = ACTIVITY_STATUSES.toReversed();

export function sumStatusCounts(statusCounts: StatusCounts): number {
  return Object.values(statusCounts).reduce((sum, count) => sum + count, 0);
}
