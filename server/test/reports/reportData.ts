import { eq } from 'drizzle-orm';
import readExcelFile from 'read-excel-file/node';
import * as tables from '../../src/database/schema';
import { createResult } from '../monitor/records';
import { createTemplate } from '../support/factories';

export const VOIDED = {
  voidedAt: new Date('2026-03-05'),
  voidReason: 'Duplicate',
};

export function createField(key, type, label, overrides = {}) {
  return {
    key,
    type,
    label: { en: label },
    required: false,
    options: [],
    ...overrides,
  };
}

export async function setTimeZone(server, { orgId }, timeZone) {
  await server.context.database
    .update(tables.organisations)
    .set({ timeZone })
    .where(eq(tables.organisations.id, orgId));
}

/** Creates a version per list of fields. `submitResult` stores answers on one of them. */
export async function createVersionedTemplate(
  server,
  fixture,
  [fields, ...laterFields],
  name,
) {
  const template = await createTemplate(server, fixture.project, {
    fields,
    name,
  });
  for (const [index, versionFields] of laterFields.entries()) {
    await server.context.database.insert(tables.templateVersions).values({
      orgId: template.orgId,
      templateId: template.id,
      version: index + 2,
      fields: versionFields,
    });
  }
  return {
    id: template.id,
    submitResult: (templateVersion, values, overrides = {}) =>
      createResult(server, fixture, {
        templateId: template.id,
        templateVersion,
        values,
        ...overrides,
      }),
  };
}

/** Returns each sheet's rows by the sheet's name. */
export async function readWorkbook(request) {
  const { body } = await request.responseType('blob').expect(200);
  const sheets = await readExcelFile(body);
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

export async function insertManyTimeEntries(
  server,
  { activity, worker },
  count,
) {
  await server.context.database.$client.query(
    `insert into time_entries (id, org_id, activity_id, user_id, created_at, date, minutes)
     select gen_random_uuid(), $1, $2, $3, now(), '2026-03-01'::date + index % 365, 1
     from generate_series(1, $4) as index`,
    [activity.orgId, activity.id, worker.id, count],
  );
}
