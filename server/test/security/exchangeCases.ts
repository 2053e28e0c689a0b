import {
  ANY_KEY,
  OWN_ORGANISATION,
  OWN_ROW,
  WRITE_KEY,
  WRITE_KEY_REFERENCE,
} from './policies';
import { withBody, withId, withoutInput, withQuery } from './requestBuilders';

const IATI_FILE = `<iati-activities version="2.03"><iati-activity>
<iati-identifier>XM-1-WELLS</iati-identifier><title><narrative>Wells</narrative></title>
<activity-date type="1" iso-date="2026-01-01"/><recipient-country code="KE"/>
<location><name><narrative>Kitui</narrative></name><point><pos>1 2</pos></point></location>
</iati-activity></iati-activities>`;

function withIatiFile() {
  return {
    headers: { 'Content-Type': 'application/xml' },
    content: Buffer.from(IATI_FILE),
  };
}

export const EXCHANGE_CASES = [
  ['GET /exchange/projects', ANY_KEY, withoutInput],
  [
    'GET /exchange/projects',
    ANY_KEY,
    withQuery(ids => ({ afterId: ids.project })),
  ],
  [
    'GET /exchange/projects',
    ANY_KEY,
    () => ({ headers: { Accept: 'application/xml' } }),
  ],
  [
    'POST /exchange/projects',
    WRITE_KEY_REFERENCE,
    withBody(ids => ({
      projects: [
        {
          id: ids.project,
          name: 'Wells',
          activities: [{ id: ids.draft, title: 'Dig', lat: 2, lng: 2 }],
        },
      ],
    })),
  ],
  ['POST /exchange/projects', WRITE_KEY, withIatiFile],
  ['GET /admin/api-keys', OWN_ORGANISATION, withoutInput],
  [
    'POST /admin/api-keys',
    OWN_ORGANISATION,
    withBody(() => ({ name: 'Donor', scope: 'read' })),
  ],
  ['DELETE /admin/api-keys/{id}', OWN_ROW, withId('readKey')],
  ['GET /admin/exchange/logs', OWN_ORGANISATION, withoutInput],
  ['GET /admin/exchange/iati/summary', OWN_ORGANISATION, withoutInput],
  ['GET /admin/exchange/iati', OWN_ORGANISATION, withoutInput],
  ['POST /admin/exchange/iati', OWN_ORGANISATION, withIatiFile],
];
