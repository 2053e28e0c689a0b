import type { Executor } from '../../database/connection';
import { translateViolations } from '../../database/constraints';
import { assertReferences, CONSTRAINT_ERRORS } from '../activities/references';
import { activitySchema } from '../activities/schemas';
import { createActivitySearchText } from '../activities/service';
import {
  createIdentityKey,
  createLineParser,
  createNameParser,
  createNumberParser,
  createTextParser,
} from './cells';
import { createDateParser } from './dates';
import type { ImportPlan } from './plan';
import { Problem } from './problems';
import {
  findActiveTemplates,
  findActivityIdentities,
  findProjectTeams,
  insertDrafts,
  type DraftRow,
} from './repository';
import type { RowReader } from './rowReader';
import type { ActivityImportOptions } from './schemas';

const { shape } = activitySchema;
const parseTitle = createLineParser(shape.title);
const parseDescription = createTextParser(shape.description);
const parseLocation = createLineParser(shape.locationName);
const parseLatitude = createNumberParser(shape.lat.unwrap());
const parseLongitude = createNumberParser(shape.lng.unwrap());
const parsePlannedHours = createNumberParser(shape.plannedHours.unwrap());

function getActivityKey(
  activity: Pick<DraftRow, 'title' | 'startDate' | 'locationName'>,
) {
  return createIdentityKey(
    activity.title,
    activity.startDate,
    activity.locationName,
  );
}

function readPosition({ readField, getCell, reportProblem }: RowReader) {
  const lacksLatitude = getCell('latitude') === '';
  if (lacksLatitude !== (getCell('longitude') === '')) {
    reportProblem(
      lacksLatitude ? 'latitude' : 'longitude',
      new Problem('incomplete_position'),
    );
  }
  return {
    latitude: readField('latitude', parseLatitude),
    longitude: readField('longitude', parseLongitude),
  };
}

export async function planActivityImport(
  transaction: Executor,
  orgId: string,
  { projectId, dateOrder }: ActivityImportOptions,
  readers: RowReader[],
): Promise<ImportPlan> {
  await assertReferences(transaction, orgId, { projectId });
  const parseTeam = createNameParser(
    await findProjectTeams(transaction, projectId),
    'unknown_team',
  );
  const parseTemplate = createNameParser(
    await findActiveTemplates(transaction, orgId),
    'unknown_template',
  );
  const parseDate = createDateParser(
    readers.map(({ getCell }) => getCell('startDate')),
    dateOrder,
  );
  const knownKeys = new Set(
    (await findActivityIdentities(transaction, projectId)).map(getActivityKey),
  );
  const drafts: DraftRow[] = [];

  const rows = readers.map(reader => {
    const { readField, rowNumber } = reader;
    const title = readField('title', parseTitle) ?? '';
    const description = readField('description', parseDescription) ?? '';
    const locationName = readField('location', parseLocation) ?? '';
    const position = readPosition(reader);
    const startDate = readField('startDate', parseDate) ?? '';
    const plannedHours = readField('plannedHours', parsePlannedHours);
    const team = readField('team', parseTeam);
    const template = readField('template', parseTemplate);

    const shared = { title, description, startDate, plannedHours, ...position };
    const key = getActivityKey({ title, startDate, locationName });
    const isSkipped = knownKeys.has(key);
    if (!isSkipped) {
      knownKeys.add(key);
      drafts.push({
        ...shared,
        locationName,
        teamId: team?.id,
        templateId: template?.id,
        searchText: createActivitySearchText({ title, locationName }),
      });
    }
    const values = {
      ...shared,
      location: locationName,
      team: team?.name,
      template: template?.name,
    };
    return { row: rowNumber, isSkipped, values };
  });

  return {
    rows,
    insertRows: () =>
      translateViolations(
        insertDrafts(transaction, orgId, projectId, drafts),
        CONSTRAINT_ERRORS,
      ),
  };
}
