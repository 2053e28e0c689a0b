export const ACTIVITY_STATUSES = [
  'draft',
  'released',
  'in_progress',
  'completion_requested',
  'completed',
] as const;

export type ActivityStatus = (typeof ACTIVITY_STATUSES)[number];

export type ActivityAction =
  | 'release'
  | 'start'
  | 'request_completion'
  | 'reject_completion'
  | 'complete'
  | 'reopen';

/** `start` also stands for the first time entry, update or result. */
export const STATUS_TRANSITIONS: Record<
  ActivityAction,
  { from: readonly ActivityStatus[]; to: ActivityStatus }
> = {
  release: { from: ['draft'], to: 'released' },
  start: { from: ['released'], to: 'in_progress' },
  request_completion: { from: ['in_progress'], to: 'completion_requested' },
  reject_completion: { from: ['completion_requested'], to: 'in_progress' },
  complete: {
    from: ['released', 'in_progress', 'completion_requested'],
    to: 'completed',
  },
  reopen: { from: ['completed'], to: 'in_progress' },
};

export function isActionAllowed(
  status: ActivityStatus,
  action: ActivityAction,
): boolean {
  return STATUS_TRANSITIONS[action].from.includes(status);
}

/** Returns `status` unchanged when it does not allow `action`. */
export function getNextStatus(
  status: ActivityStatus,
  action: ActivityAction,
): ActivityStatus {
  return isActionAllowed(status, action)
    ? STATUS_TRANSITIONS[action].to
    : status;
}
