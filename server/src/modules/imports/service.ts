import type { ImportKind } from '@waypost/domain';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { insertAuditLogs } from '../audit/repository';
import type { Actor } from '../auth/sessionService';
import { lockOrganisation } from '../organisation/repository';
import { planActivityImport } from './activityPlan';
import { listLayoutErrors, matchColumns } from './columns';
import type { ImportPlan } from './plan';
import { FileError } from './problems';
import { readTable } from './reading/table';
import {
  createImportError,
  createRefusalReport,
  createSuccessReport,
} from './report';
import { createRowReaders, type RowReader } from './rowReader';
import type {
  ActivityImportOptions,
  ImportOptions,
  ImportReport,
} from './schemas';
import { planUserImport } from './userPlan';
import { createFieldLookup } from './vocabulary';

const ENTITY_TYPES = { activities: 'activity', users: 'user' } as const;

interface ImportRequest {
  kind: ImportKind;
  content: Buffer;
  options: ImportOptions;
  planImport: (
    transaction: Executor,
    readers: RowReader[],
  ) => Promise<ImportPlan>;
}

async function runImport(
  context: AppContext,
  actor: Actor,
  { kind, content, options, planImport }: ImportRequest,
): Promise<ImportReport> {
  const findField = createFieldLookup(kind);
  const table = await readTable(content, findField, options.sheetName);
  const columns = matchColumns(kind, table, findField, options.columnIndexes);
  const { sheetNames, sheetName, header } = table;
  const layout = {
    sheetNames,
    sheetName,
    headerRow: header.rowNumber,
    columns,
  };
  const errors = listLayoutErrors(kind, table, columns);
  if (errors.length > 0) {
    return { ...createRefusalReport(errors), layout };
  }

  return context.database.transaction(async transaction => {
    if (!options.dryRun) {
      // Serialises an organisation's imports, so the second one sees the rows of the first as repeats.
      await lockOrganisation(transaction, actor.orgId);
    }
    const plan = await planImport(
      transaction,
      createRowReaders(table, columns, errors),
    );
    if (errors.length > 0) {
      return { ...createRefusalReport(errors), layout };
    }
    if (!options.dryRun) {
      await insertAuditLogs(
        transaction,
        actor,
        { action: 'import', entityType: ENTITY_TYPES[kind] },
        await plan.insertRows(),
      );
    }
    return { ...createSuccessReport(plan.rows), layout };
  });
}

function reportFileError(error: unknown): ImportReport {
  if (error instanceof FileError) {
    return createRefusalReport([createImportError(error.code, error.details)]);
  }
  throw error;
}

export function importActivities(
  context: AppContext,
  actor: Actor,
  content: Buffer,
  options: ActivityImportOptions,
) {
  return runImport(context, actor, {
    kind: 'activities',
    content,
    options,
    planImport: (transaction, readers) =>
      planActivityImport(transaction, actor.orgId, options, readers),
  }).catch(reportFileError);
}

export function importUsers(
  context: AppContext,
  actor: Actor,
  content: Buffer,
  options: ImportOptions,
) {
  return runImport(context, actor, {
    kind: 'users',
    content,
    options,
    planImport: (transaction, readers) =>
      planUserImport(transaction, actor.orgId, readers),
  }).catch(reportFileError);
}
