import { normalizeSearchText } from '@waypost/domain';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { translateViolations } from '../../database/constraints';
import { ApiError, createFieldError } from '../../errors';
import { createActivitySearchText } from '../activities/service';
import { insertAuditLogs } from '../audit/repository';
import { lockOrganisation } from '../organisation/repository';
import { groupBy } from '../reports/collections';
import {
  planImport,
  type Conflict,
  type PlannedProject,
  type PlannedRow,
  type StoredRecords,
} from './importPlan';
import {
  lockMatchingActivities,
  lockMatchingProjects,
  upsertActivities,
  upsertProjects,
} from './importRepository';
import {
  createRecordIndex,
  type IdentifiedRow,
  type RecordKey,
} from './recordIndex';
import {
  MAX_RECORD_COUNT,
  type ImportResult,
  type ProjectInput,
} from './schemas';

const MAX_DETAIL_COUNT = 20;

/** A coordinator may take an `externalRef` between the lookup and the write. */
const EXTERNAL_REF_ERROR = createFieldError(
  'externalRef',
  'is already in use',
  'already_exists',
);
const CONSTRAINT_ERRORS = {
  projects_external_ref_unique: EXTERNAL_REF_ERROR,
  activities_external_ref_unique: EXTERNAL_REF_ERROR,
};

/** `userId` is null for an API key. */
export interface Importer {
  orgId: string;
  userId: string | null;
}

export function assertRecordCount(recordCount: number) {
  if (recordCount > MAX_RECORD_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `The request has ${recordCount} projects and activities; the limit is ${MAX_RECORD_COUNT}`,
    );
  }
}

/** The organisation's lock makes concurrent imports run one after the other, so neither creates the other's records again. */
export async function lockStoredRecords(
  transaction: Executor,
  orgId: string,
  projectKeys: RecordKey[],
  activityKeys: RecordKey[],
): Promise<StoredRecords> {
  await lockOrganisation(transaction, orgId);
  return {
    projects: createRecordIndex(
      await lockMatchingProjects(transaction, orgId, projectKeys, activityKeys),
    ),
    activities: createRecordIndex(
      await lockMatchingActivities(transaction, orgId, activityKeys),
    ),
  };
}

function listWrites<Row>(planned: PlannedRow<Row>[]) {
  return planned.filter(({ outcome }) => outcome !== 'unchanged');
}

/** One statement per distinct set of changed fields. */
async function auditWrites<Row extends IdentifiedRow>(
  transaction: Executor,
  importer: Importer,
  entityType: 'project' | 'activity',
  writes: PlannedRow<Row>[],
  getName: (row: Row) => string,
) {
  const groups = groupBy(writes, ({ outcome, changedFields }) =>
    outcome === 'created' ? '' : changedFields.toSorted().join(),
  );
  for (const [fieldList, group] of groups) {
    await insertAuditLogs(
      transaction,
      importer,
      {
        action: 'import',
        entityType,
        details: fieldList ? { changedFields: fieldList.split(',') } : null,
      },
      group.map(({ row }) => ({ id: row.id, name: getName(row) })),
    );
  }
}

function describeOutcome({
  row: { id, externalRef },
  outcome,
}: PlannedRow<IdentifiedRow>) {
  return { id, externalRef, outcome };
}

function countOutcomes(planned: PlannedRow<unknown>[]) {
  const counts = { created: 0, updated: 0, unchanged: 0 };
  planned.forEach(({ outcome }) => counts[outcome]++);
  return counts;
}

/** The caller holds the locks of `lockStoredRecords`. */
export async function applyPlan(
  transaction: Executor,
  importer: Importer,
  projects: PlannedProject[],
): Promise<ImportResult> {
  const activities = projects.flatMap(project => project.activities);
  const projectWrites = listWrites(projects);
  const activityWrites = listWrites(activities);
  const projectRows = projectWrites.map(({ row }) => ({
    ...row,
    searchText: normalizeSearchText(row.name),
  }));
  const activityRows = activityWrites.map(({ row }) => ({
    ...row,
    searchText: createActivitySearchText(row),
  }));
  await translateViolations(
    upsertProjects(transaction, importer.orgId, projectRows),
    CONSTRAINT_ERRORS,
  );
  await translateViolations(
    upsertActivities(transaction, importer.orgId, activityRows),
    CONSTRAINT_ERRORS,
  );
  await auditWrites(
    transaction,
    importer,
    'project',
    projectWrites,
    ({ name }) => name,
  );
  await auditWrites(
    transaction,
    importer,
    'activity',
    activityWrites,
    ({ title }) => title,
  );
  return {
    projects: projects.map(project => ({
      ...describeOutcome(project),
      activities: project.activities.map(describeOutcome),
    })),
    projectCounts: countOutcomes(projects),
    activityCounts: countOutcomes(activities),
  };
}

function createConflictError(conflicts: Conflict[]) {
  const details = conflicts
    .slice(0, MAX_DETAIL_COUNT)
    .map(({ field, message }) => ({ field, message }));
  return new ApiError(
    'invalid_input',
    details.map(({ field, message }) => `${field}: ${message}`).join('; '),
    details,
  );
}

export function importProjects(
  context: AppContext,
  importer: Importer,
  inputs: ProjectInput[],
) {
  const activityInputs = inputs.flatMap(({ activities = [] }) => activities);
  assertRecordCount(inputs.length + activityInputs.length);
  return context.database.transaction(async transaction => {
    const stored = await lockStoredRecords(
      transaction,
      importer.orgId,
      inputs,
      activityInputs,
    );
    const { projects, conflicts } = planImport(inputs, stored);
    if (conflicts.length > 0) {
      throw createConflictError(conflicts);
    }
    return applyPlan(transaction, importer, projects);
  });
}
