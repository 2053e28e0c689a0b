import type { Executor } from '../../database/connection';
import { createFieldError } from '../../errors';
import { findProject } from '../projects/repository';
import { findTeam } from '../teams/repository';
import { findTemplate } from '../templates/repository';

function createNotFoundError(field: string) {
  return createFieldError(field, 'was not found', 'not_found');
}

/** The foreign keys cover an entity that is deleted between its check and the write. */
export const CONSTRAINT_ERRORS = {
  activities_project_fk: createNotFoundError('projectId'),
  activities_template_fk: createNotFoundError('templateId'),
  activities_team_fk: createFieldError(
    'teamId',
    'must be a team of the project projectId',
  ),
  activities_team_check: createFieldError(
    'teamId',
    'must not be null unless status is draft',
  ),
  activities_external_ref_unique: createFieldError(
    'externalRef',
    'is already in use',
    'already_exists',
  ),
};

function assertActive(
  field: string,
  entity: { archivedAt: Date | null } | undefined,
) {
  if (!entity) {
    throw createNotFoundError(field);
  }
  if (entity.archivedAt) {
    throw createFieldError(field, 'must not be archived');
  }
}

export async function requireTeam(
  executor: Executor,
  orgId: string,
  teamId: string,
) {
  const team = await findTeam(executor, orgId, teamId);
  if (!team) {
    throw createNotFoundError('teamId');
  }
  return team;
}

type References = Partial<
  Record<'projectId' | 'teamId' | 'templateId', string | null>
>;

/** Checks the ids that differ from `stored`, so an activity keeps a template that was archived later. */
export async function assertReferences(
  executor: Executor,
  orgId: string,
  { projectId, teamId, templateId }: References,
  stored: References = {},
) {
  if (projectId && projectId !== stored.projectId) {
    assertActive('projectId', await findProject(executor, orgId, projectId));
  }
  if (teamId && teamId !== stored.teamId) {
    await requireTeam(executor, orgId, teamId);
  }
  if (templateId && templateId !== stored.templateId) {
    assertActive('templateId', await findTemplate(executor, orgId, templateId));
  }
}
