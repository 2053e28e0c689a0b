import type { ActivityStatus } from '@waypost/domain';

export interface ScheduleEntry {
  /** Days from today to the start date. */
  startDayOffset: number;
  status: ActivityStatus;
}

/** Entry N applies to task N of every team. */
const SCHEDULE: [number, ActivityStatus][] = [
  [-30, 'completed'],
  [-26, 'completed'],
  [-22, 'completed'],
  [-18, 'completed'],
  [-13, 'completed'],
  [-9, 'completion_requested'],
  [-5, 'in_progress'],
  [-1, 'in_progress'],
  [0, 'released'],
  [1, 'released'],
  [4, 'released'],
  [7, 'draft'],
  [9, 'draft'],
];

const REQUESTING_TEAM_COUNT = 3;

export function getScheduleEntry(
  taskIndex: number,
  teamIndex: number,
): ScheduleEntry {
  const [startDayOffset, status] = SCHEDULE[taskIndex] ?? [14, 'draft'];
  const isRequestPending = teamIndex < REQUESTING_TEAM_COUNT;
  return {
    startDayOffset,
    status:
      status === 'completion_requested' && !isRequestPending
        ? 'in_progress'
        : status,
  };
}
