import type { AppContext } from '../../../context';
import { createFieldError } from '../../../errors';
import { getOrganisation } from '../../organisation/repository';
import { sumBy } from '../../reports/collections';
import { countIatiRecords, type ProjectSelection } from '../exportRepository';
import { exportProjects } from '../exportService';
import { planImport } from '../importPlan';
import {
  applyPlan,
  assertRecordCount,
  lockStoredRecords,
  type Importer,
} from '../importService';
import { parseIdentifier } from './identifiers';
import { listLocationActivities, mapEntries } from './mapEntries';
import { createNoticeCollector } from './notices';
import { readDocument } from './readDocument';
import { findActualStartDates } from './repository';
import type { IatiReport } from './schemas';
import type { Publisher } from './writeDocument';

async function findPublisher(
  { database }: AppContext,
  orgId: string,
): Promise<Publisher | undefined> {
  const {
    name,
    iatiIdentifier: identifier,
    iatiOrganisationType: type,
    defaultLocale: locale,
    timeZone,
  } = await getOrganisation(database, orgId);
  return identifier && type
    ? { name, identifier, type, locale, timeZone }
    : undefined;
}

export async function getIatiSummary(context: AppContext, orgId: string) {
  return {
    isOrganisationIdentified: Boolean(await findPublisher(context, orgId)),
    ...(await countIatiRecords(context.database, orgId)),
  };
}

export type IatiExport = Awaited<ReturnType<typeof exportIati>>;

/** A selected project comes with all its activities but drafts, because its entry lists its children. */
export async function exportIati(
  context: AppContext,
  orgId: string,
  selection: ProjectSelection,
) {
  const publisher = await findPublisher(context, orgId);
  if (!publisher) {
    throw createFieldError(
      'iatiIdentifier',
      "an IATI export needs the organisation's iatiIdentifier and iatiOrganisationType; set them in Settings",
    );
  }
  const page = await exportProjects(context, orgId, selection, {
    excludesDrafts: true,
  });
  const actualStartDates = await findActualStartDates(
    context.database,
    page.projects.flatMap(({ activities }) => activities.map(({ id }) => id)),
    publisher.timeZone,
  );
  return { ...page, publisher, actualStartDates };
}

export async function importIati(
  { database }: AppContext,
  importer: Importer,
  content: Buffer,
): Promise<IatiReport> {
  const { defaultLocale } = await getOrganisation(database, importer.orgId);
  const { addNotice, listNotices } = createNoticeCollector();
  const { entries, ignoredElements } = readDocument(
    content,
    defaultLocale,
    addNotice,
  );
  const keys = entries
    .flatMap(({ identifier, parentIdentifier = identifier }) => [
      identifier,
      parentIdentifier,
    ])
    .map(parseIdentifier);
  const activityKeys = [...keys, ...entries.flatMap(listLocationActivities)];

  return database.transaction(async transaction => {
    const stored = await lockStoredRecords(
      transaction,
      importer.orgId,
      keys,
      activityKeys,
    );
    const inputs = mapEntries(entries, stored, addNotice);
    assertRecordCount(
      sumBy(inputs, ({ activities = [] }) => 1 + activities.length),
    );
    const { projects, conflicts } = planImport(inputs, stored);
    conflicts.forEach(({ name }) => addNotice('conflict', name));
    return {
      ...(await applyPlan(transaction, importer, projects)),
      notices: listNotices(),
      ignoredElements,
    };
  });
}
