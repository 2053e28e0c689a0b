import { OWN_ORGANISATION, OWN_ROW } from './policies';
import {
  createActivityFilter,
  withBody,
  withId,
  withoutInput,
  withQuery,
  withSelection,
} from './requestBuilders';

const TEMPLATE_BODY = {
  name: 'Survey',
  declarationText: 'I confirm',
  declarationTranslations: { fr: 'Je confirme' },
  fields: [
    {
      key: 'state',
      type: 'choice',
      label: { en: 'State' },
      options: ['dry'],
      optionLabels: { dry: { en: 'Dry' } },
    },
    {
      key: 'depth',
      type: 'number',
      label: { en: 'Depth' },
      minimum: 0,
      maximum: 9,
      visibilityCondition: { fieldKey: 'state', options: ['dry'] },
    },
  ],
};

function createActivityBody(ids) {
  return {
    ...createActivityFilter(ids),
    title: 'Dig',
    startDate: '2026-03-02',
    lat: 2,
    lng: 2,
  };
}

function withImportFile(text, createFields = undefined) {
  return ({ ids }) => ({
    form: { ...createFields?.(ids), file: Buffer.from(text) },
  });
}

export const PLANNING_CASES = [
  ['GET /admin/project-progress', OWN_ORGANISATION, withoutInput],
  ['GET /admin/onboarding', OWN_ORGANISATION, withoutInput],
  ['GET /admin/projects', OWN_ORGANISATION, withoutInput],
  [
    'POST /admin/projects',
    OWN_ORGANISATION,
    withBody(() => ({ name: 'Wells', startDate: '2026-01-01' })),
  ],
  ['GET /admin/projects/{id}', OWN_ROW, withId('project')],
  ['GET /admin/projects/{id}/overview', OWN_ROW, withId('project')],
  [
    'PATCH /admin/projects/{id}',
    OWN_ROW,
    withId('project', () => ({ name: 'Wells' })),
  ],
  ['DELETE /admin/projects/{id}', OWN_ROW, withId('unusedProject')],

  ['GET /admin/templates', OWN_ORGANISATION, withoutInput],
  ['POST /admin/templates', OWN_ORGANISATION, withBody(() => TEMPLATE_BODY)],
  ['GET /admin/templates/{id}', OWN_ROW, withId('template')],
  [
    'PATCH /admin/templates/{id}',
    OWN_ROW,
    withId('template', () => TEMPLATE_BODY),
  ],
  ['DELETE /admin/templates/{id}', OWN_ROW, withId('unusedTemplate')],
  ['GET /admin/templates/{id}/versions', OWN_ROW, withId('template')],
  [
    'GET /admin/templates/{id}/versions/{version}',
    OWN_ROW,
    ({ ids }) => ({ params: { id: ids.template, version: 1 } }),
  ],

  ['GET /admin/activities', OWN_ORGANISATION, withQuery(createActivityFilter)],
  [
    'GET /admin/activities/ids',
    OWN_ORGANISATION,
    withQuery(createActivityFilter),
  ],
  ['POST /admin/activities', OWN_ROW, withBody(createActivityBody)],
  ['GET /admin/activities/{id}', OWN_ROW, withId('activity')],
  [
    'PATCH /admin/activities/{id}',
    OWN_ROW,
    withId('draft', createActivityBody),
  ],
  ['DELETE /admin/activities/{id}', OWN_ROW, withId('draft')],
  ['POST /admin/activities/release', OWN_ROW, withSelection('draft')],
  [
    'POST /admin/activities/change-team',
    OWN_ROW,
    withSelection('draft', ids => ({ teamId: ids.otherTeam })),
  ],
  [
    'POST /admin/activities/change-template',
    OWN_ROW,
    withSelection('draft', ids => ({ templateId: ids.unusedTemplate })),
  ],
  [
    'POST /admin/activities/move-dates',
    OWN_ROW,
    withSelection('draft', () => ({ dayCount: 1 })),
  ],
  ['POST /admin/activities/duplicate', OWN_ROW, withSelection('draft')],
  ['POST /admin/activities/delete-drafts', OWN_ROW, withSelection('draft')],

  [
    'POST /admin/imports/activities',
    OWN_ROW,
    withImportFile(
      'title,startDate,lat,lng,plannedHours\nDig,2026-03-02,1,2,3\n',
      ids => ({ projectId: ids.project }),
    ),
  ],
  [
    'POST /admin/imports/users',
    OWN_ORGANISATION,
    withImportFile('name,role\nAmina,worker\n'),
  ],
  [
    'GET /admin/imports/{kind}/template',
    OWN_ORGANISATION,
    () => ({ params: { kind: 'activities' } }),
  ],
];
