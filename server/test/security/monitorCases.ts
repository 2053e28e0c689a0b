import { OWN_ORGANISATION, OWN_ROW } from './policies';
import {
  createActivityFilter,
  withBody,
  withId,
  withoutInput,
  withQuery,
  withSelection,
} from './requestBuilders';

const PERIOD = { from: '2026-03-01', to: '2026-03-31' };
const reason = 'Entered twice';

function withTeamFilter(otherFilters = {}) {
  return withQuery(ids => ({
    projectId: ids.project,
    teamId: ids.team,
    ...otherFilters,
  }));
}

const withMonth = withQuery(ids => ({
  month: '2026-03',
  projectId: ids.project,
}));

export const MONITOR_CASES = [
  ['GET /admin/monitor', OWN_ORGANISATION, withTeamFilter()],
  ['GET /admin/monitor/summary', OWN_ORGANISATION, withTeamFilter()],
  [
    'GET /admin/monitor/completion-request-count',
    OWN_ORGANISATION,
    withoutInput,
  ],
  ['GET /admin/monitor/daily-time', OWN_ORGANISATION, withTeamFilter(PERIOD)],
  [
    'GET /admin/monitor/map',
    OWN_ORGANISATION,
    withTeamFilter({ south: 0, north: 2, west: 0, east: 2 }),
  ],
  ['GET /admin/activities/{id}/review', OWN_ROW, withId('activity')],
  ['GET /admin/activities/{id}/timeline', OWN_ROW, withId('activity')],
  ['GET /admin/activities/{id}/attachments', OWN_ROW, withId('activity')],
  ['POST /admin/activities/complete', OWN_ROW, withSelection('activity')],
  ['POST /admin/activities/{id}/complete', OWN_ROW, withId('activity')],
  ['POST /admin/activities/{id}/reopen', OWN_ROW, withId('completedActivity')],
  [
    'POST /admin/activities/{id}/reject-completion',
    OWN_ROW,
    withId('requestedActivity', () => ({ reason })),
  ],
  [
    'POST /admin/activities/{id}/time-entries',
    OWN_ROW,
    withId('activity', ids => ({
      reason,
      userId: ids.worker,
      date: '2026-03-02',
      minutes: 5,
    })),
  ],
  [
    'POST /admin/records/{id}/void',
    OWN_ROW,
    withId('timeEntry', () => ({ reason, recordType: 'time_entry' })),
  ],
  [
    'GET /admin/monitor/refusals',
    OWN_ORGANISATION,
    withQuery(ids => ({ activityId: ids.activity })),
  ],
  [
    'POST /admin/monitor/refusals/dismiss',
    OWN_ROW,
    withBody(ids => ({
      refusals: [{ userId: ids.worker, recordId: ids.refusedRecord }],
    })),
  ],
  ['POST /admin/monitor/unsynced-phones', OWN_ROW, withSelection('activity')],
  [
    'POST /admin/monitor/unsynced-phones',
    OWN_ROW,
    withBody(ids => ({ userId: ids.worker })),
  ],

  ...['time-entries', 'activities', 'updates', 'results'].map(dataset => [
    'GET /admin/exports/{dataset}',
    OWN_ORGANISATION,
    ({ ids }) => ({ params: { dataset }, query: createActivityFilter(ids) }),
  ]),
  ['GET /admin/reports/timesheet', OWN_ORGANISATION, withMonth],
  ['GET /admin/reports/timesheet/file', OWN_ROW, withMonth],
  [
    'GET /admin/reports/results',
    OWN_ORGANISATION,
    withQuery(ids => ({ projectId: ids.project, templateId: ids.template })),
  ],
  [
    'GET /admin/reports/updates',
    OWN_ROW,
    withQuery(ids => ({ projectId: ids.project })),
  ],
  [
    'POST /admin/reports/project',
    OWN_ROW,
    withBody(ids => ({
      projectId: ids.project,
      updateIds: [ids.update],
      photoIds: [ids.attachment],
    })),
  ],
];
