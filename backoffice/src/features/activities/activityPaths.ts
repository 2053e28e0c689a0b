import { createSearchParams } from 'react-router';

export function getActivitiesPath(params: Record<string, string>): string {
  return `/activities?${createSearchParams(params)}`;
}

export function getReviewPath(activityId: string): string {
  return `/monitor?activity=${activityId}`;
}
