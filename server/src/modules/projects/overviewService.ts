import type { AppContext } from '../../context';
import { requireFound } from '../../errors';
import type { Actor } from '../auth/sessionService';
import {
  findLatestUpdates,
  findOnboarding,
  findProjectProgress,
  findProjectWeeks,
} from './overviewRepository';
import type { ProjectQuery } from './schemas';
import { getProject, listProjects } from './service';

/** Leaves out a project that was deleted after it was read. */
async function addProgress<Project extends { id: string }>(
  context: AppContext,
  projects: Project[],
) {
  const rows = await findProjectProgress(
    context.database,
    projects.map(({ id }) => id),
  );
  const progressById = new Map(
    rows.map(({ projectId, ...progress }) => [projectId, progress]),
  );
  return projects.flatMap(project => {
    const progress = progressById.get(project.id);
    return progress ? [{ ...project, progress }] : [];
  });
}

export async function listProjectsWithProgress(
  context: AppContext,
  actor: Actor,
  query: ProjectQuery,
) {
  const { items, totalCount } = await listProjects(context, actor, query);
  return { items: await addProgress(context, items), totalCount };
}

export async function getProjectOverview(
  context: AppContext,
  actor: Actor,
  id: string,
) {
  const stored = await getProject(context, actor, id);
  const [[project], weeks, latestUpdates] = await Promise.all([
    addProgress(context, [stored]),
    findProjectWeeks(context.database, id),
    findLatestUpdates(context.database, actor.orgId, id),
  ]);
  return { project: requireFound(project, 'Project'), weeks, latestUpdates };
}

export function getOnboarding(context: AppContext, actor: Actor) {
  return findOnboarding(context.database, actor.orgId);
}
