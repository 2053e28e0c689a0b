import { normalizeSearchText } from '@waypost/domain';
import type { AppContext } from '../../context';
import { translateViolations } from '../../database/constraints';
import {
  ApiError,
  assertVersion,
  createFieldError,
  requireFound,
} from '../../errors';
import { listChangedFields } from '../audit/changedFields';
import { insertAuditLogs } from '../audit/repository';
import type { Actor } from '../auth/sessionService';
import { getAuditAction, resolveArchivedAt } from './archiving';
import {
  deleteProject,
  findProject,
  findProjectPage,
  insertProject,
  lockProject,
  updateProject,
} from './repository';
import type { NewProject, ProjectChanges, ProjectQuery } from './schemas';

const CONSTRAINT_ERRORS = {
  projects_end_date_check: createFieldError(
    'endDate',
    'must not be before startDate',
  ),
  projects_external_ref_unique: createFieldError(
    'externalRef',
    'is already in use',
    'already_exists',
  ),
  activities_project_fk: new ApiError(
    'in_use',
    'The project has activities; archive it instead',
  ),
  teams_project_fk: new ApiError(
    'in_use',
    'The project has teams; archive it instead',
  ),
};

export function listProjects(
  context: AppContext,
  actor: Actor,
  query: ProjectQuery,
) {
  return findProjectPage(context.database, actor.orgId, query);
}

export async function getProject(
  context: AppContext,
  actor: Actor,
  id: string,
) {
  return requireFound(
    await findProject(context.database, actor.orgId, id),
    'Project',
  );
}

export function createProject(
  context: AppContext,
  actor: Actor,
  input: NewProject,
) {
  return context.database.transaction(async transaction => {
    const row = {
      ...input,
      orgId: actor.orgId,
      searchText: normalizeSearchText(input.name),
    };
    const project = await translateViolations(
      insertProject(transaction, row),
      CONSTRAINT_ERRORS,
    );
    await insertAuditLogs(
      transaction,
      actor,
      { action: 'create', entityType: 'project' },
      [project],
    );
    return project;
  });
}

export function editProject(
  context: AppContext,
  actor: Actor,
  id: string,
  { expectedVersion, archived, ...fields }: ProjectChanges,
) {
  return context.database.transaction(async transaction => {
    const stored = requireFound(
      await lockProject(transaction, actor.orgId, id),
      'Project',
    );
    assertVersion(stored, expectedVersion);
    const changes = {
      ...fields,
      archivedAt: resolveArchivedAt(stored, archived, context.getNow()),
      searchText: normalizeSearchText(fields.name ?? stored.name),
      version: stored.version + 1,
    };
    const project = await translateViolations(
      updateProject(transaction, id, changes),
      CONSTRAINT_ERRORS,
    );
    await insertAuditLogs(
      transaction,
      actor,
      {
        action: getAuditAction(archived),
        entityType: 'project',
        details: { changedFields: listChangedFields(stored, fields) },
      },
      [project],
    );
    return project;
  });
}

export function removeProject(context: AppContext, actor: Actor, id: string) {
  return context.database.transaction(async transaction => {
    const project = requireFound(
      await lockProject(transaction, actor.orgId, id),
      'Project',
    );
    await translateViolations(
      deleteProject(transaction, id),
      CONSTRAINT_ERRORS,
    );
    await insertAuditLogs(
      transaction,
      actor,
      { action: 'delete', entityType: 'project' },
      [project],
    );
  });
}
