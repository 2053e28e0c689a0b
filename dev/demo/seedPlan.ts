import {
  addDays,
  type ActivityStatus,
  type CalendarDate,
} from '@waypost/domain';
import type { components } from '../../src/api/schema';
import { getData, type ApiClient } from './apiClient';
import { DEMO_PROJECTS, type DemoProject, type DemoTeam } from './projects';
import { getScheduleEntry } from './schedule';
import { DEMO_DECLARATION, DEMO_TEMPLATES } from './templates';

type Schemas = components['schemas'];

export interface SeededTeam {
  definition: DemoTeam;
  members: Schemas['User'][];
  activities: (Schemas['Activity'] & { targetStatus: ActivityStatus })[];
}

/** Keeps neighbouring activities from sharing one pin. */
const POSITION_STEP_DEGREES = 0.013;

async function createUsers(client: ApiClient) {
  const usersByName = new Map<string, Schemas['User']>();
  for (const member of DEMO_PROJECTS.flatMap(({ teams }) => teams).flatMap(
    ({ members }) => members,
  )) {
    if (!usersByName.has(member.displayName)) {
      usersByName.set(
        member.displayName,
        await getData(client.POST('/admin/users', { body: member })),
      );
    }
  }
  return usersByName;
}

async function createTemplates(client: ApiClient) {
  const templateIdsByKey = new Map<string, string>();
  for (const [key, { name, fields }] of Object.entries(DEMO_TEMPLATES)) {
    const body = {
      name,
      fields,
      declarationText: DEMO_DECLARATION.en,
      declarationTranslations: DEMO_DECLARATION,
    };
    templateIdsByKey.set(
      key,
      (await getData(client.POST('/admin/templates', { body }))).id,
    );
  }
  return templateIdsByKey;
}

function describeActivities(
  { locations }: DemoProject,
  { tasks }: DemoTeam,
  teamIndex: number,
  today: CalendarDate,
) {
  return tasks.map(([title, description, plannedHours], taskIndex) => {
    const [locationName, lat, lng] =
      locations[(taskIndex + teamIndex + 3) % locations.length]!;
    const { startDayOffset, status } = getScheduleEntry(taskIndex, teamIndex);
    const offsetDegrees =
      Math.floor(taskIndex / locations.length) * POSITION_STEP_DEGREES;
    const fields = {
      title,
      description,
      plannedHours,
      locationName,
      lat,
      lng: Number((lng - offsetDegrees).toFixed(4)),
      startDate: addDays(today, startDayOffset),
    };
    return { fields, targetStatus: status };
  });
}

/** Creates what a coordinator plans, with every activity still a draft. */
export async function seedPlan(
  client: ApiClient,
  today: CalendarDate,
): Promise<SeededTeam[]> {
  const usersByName = await createUsers(client);
  const templateIdsByKey = await createTemplates(client);
  const seededTeams: SeededTeam[] = [];

  for (const project of DEMO_PROJECTS) {
    const { name, description, sectorCode } = project;
    const projectFields = {
      name,
      description,
      sectorCode,
      countryCode: 'KE',
      startDate: addDays(today, -45),
      endDate: addDays(today, 320),
    };
    const { id: projectId } = await getData(
      client.POST('/admin/projects', { body: projectFields }),
    );

    for (const definition of project.teams) {
      const members = definition.members.map(({ displayName }) =>
        usersByName.get(displayName)!,
      );
      const teamFields = {
        projectId,
        name: definition.name,
        leaderId: members[0]!.id,
        memberIds: members.map(({ id }) => id),
      };
      const { id: teamId } = await getData(
        client.POST('/admin/teams', { body: teamFields }),
      );
      const templateId = templateIdsByKey.get(definition.template);
      const activities = await Promise.all(
        describeActivities(project, definition, seededTeams.length, today).map(
          async ({ fields, targetStatus }) => ({
            ...(await getData(
              client.POST('/admin/activities', {
                body: { ...fields, projectId, teamId, templateId },
              }),
            )),
            targetStatus,
          }),
        ),
      );
      seededTeams.push({ definition, members, activities });
    }
  }
  return seededTeams;
}
