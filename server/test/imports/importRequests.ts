import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { writeXlsx } from '../../src/spreadsheets/xlsx';
import {
  createCoordinator,
  createProject,
  createTeam,
  createTemplate,
} from '../support/factories';

export async function createImportFixture(server) {
  const coordinator = await createCoordinator(server);
  const project = await createProject(server, coordinator);
  const team = await createTeam(server, project, { leader: coordinator });
  const template = await createTemplate(server, coordinator, { fields: [] });
  return { coordinator, project, team, template };
}

export function postFile({ client }, kind, content, fields = {}) {
  return client
    .post(`/admin/imports/${kind}`)
    .field(fields)
    .attach('file', Buffer.from(content), 'plan');
}

export function postActivities({ coordinator, project }, content, fields = {}) {
  return postFile(coordinator, 'activities', content, {
    projectId: project.id,
    ...fields,
  });
}

export async function previewActivities(fixture, content, fields = {}) {
  const { body } = await postActivities(fixture, content, {
    dryRun: 'true',
    ...fields,
  }).expect(200);
  return body.previewRows.map(({ values }) => values);
}

export async function listErrors(request) {
  const { body } = await request.expect(422);
  return body.errors;
}

export function createSheet(headers, rows, overrides = {}) {
  const columns = headers.map(header => ({
    header,
    format: header === 'Start date' ? 'date' : undefined,
  }));
  return { name: 'Plan', columns, rows, ...overrides };
}

/** Writes a workbook, then changes its XML as the writer cannot. */
export async function createEditedWorkbook(
  sheets,
  editXml,
  path = 'xl/worksheets/sheet1.xml',
) {
  const parts = unzipSync(await writeXlsx(sheets));
  return zipSync({
    ...parts,
    [path]: strToU8(editXml(strFromU8(parts[path]))),
  });
}
