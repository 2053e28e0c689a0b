import { expect, it } from 'vitest';
import {
  ACTIVITY_STATUSES,
  getNextStatus,
  isActionAllowed,
} from './activityStatus';

it('releases drafts only', () => {
  expect(
    ACTIVITY_STATUSES.filter(status => isActionAllowed(status, 'release')),
  ).toEqual(['draft']);
});

it('completes every status between draft and completed', () => {
  expect(
    ACTIVITY_STATUSES.filter(status => isActionAllowed(status, 'complete')),
  ).toEqual(['released', 'in_progress', 'completion_requested']);
});

it('moves a released activity to in progress on start', () => {
  expect(getNextStatus('released', 'start')).toBe('in_progress');
});

it('keeps a completion request when more work is logged', () => {
  expect(getNextStatus('completion_requested', 'start')).toBe(
    'completion_requested',
  );
});
