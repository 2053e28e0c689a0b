import { defineStatement, type Connection } from '../../database/statements';
import { getOnlyRow } from '../../database/queries';
import type { PullPage } from './pullSchemas';
import { CURRENT_TEAMS, VISIBLE_ACTIVITIES } from './scopeRepository';

type References = Pick<PullPage, 'projects' | 'teams' | 'templates' | 'users'>;

export interface ReferenceKeys {
  projectIds: string[];
  teamIds: string[];
  templateIds: string[];
  userIds: string[];
  resultIds: string[];
}

// A team that the user has left since $2 is sent once more, so that the phone learns that they no longer lead it.
const selectReferences = defineStatement<References>(`
  with current_team as ${CURRENT_TEAMS},
  team as (
    select id, project_id as "projectId", name, leader_id as "leaderId",
      array(select user_id from team_members where team_id = teams.id and left_at is null order by 1) as "memberIds"
    from teams where id in (
      select id from current_team where changed_at >= $2
      union
      select team_id from team_members
      where user_id = $1 and left_at is not null and updated_at >= $2 and $2 > 'epoch'
    )
  ), project as (
    select id, name, description, start_date as "startDate", end_date as "endDate"
    from projects where id in (
      select unnest($3::uuid[])
      union
      select p.id from current_team join projects p on p.id = project_id where greatest(changed_at, p.updated_at) >= $2
    )
  ), template as (
    select t.id, v.version, t.name, v.declaration_text as "declarationText",
      v.declaration_translations as "declarationTranslations", v.fields
    from templates t join template_versions v on v.template_id = t.id
    where (v.template_id, v.version) in (
      select id, version from templates where id = any($5)
      union
      select id, version from templates changed
      where org_id = (select org_id from users where id = $1) and updated_at >= $2
        and exists (select from ${VISIBLE_ACTIVITIES} activity where template_id = changed.id)
      union
      select template_id, template_version from results where id = any($7)
    )
    order by t.id, v.version
  ), person as (
    select id, display_name as "displayName", role, active
    from users where id in (
      select unnest($6::uuid[])
      union
      select leader_id from current_team where id = any($4)
      union
      select id from users where id = $1 and updated_at >= $2
      union
      select u.id from current_team join team_members m on m.team_id = current_team.id join users u on u.id = m.user_id
      where u.updated_at >= $2 or (m.left_at is null and changed_at >= $2)
    )
  )
  select to_json(array(select project from project)) as projects, to_json(array(select team from team)) as teams,
    to_json(array(select template from template)) as templates, to_json(array(select person from person)) as users
`);

/** Returns the rows that `keys` name and, unless `since` is null, those in the user's scope that have changed. */
export async function findReferences(
  connection: Connection,
  userId: string,
  since: string | null,
  keys: ReferenceKeys,
) {
  return getOnlyRow(
    await selectReferences(connection, [
      userId,
      since,
      keys.projectIds,
      keys.teamIds,
      keys.templateIds,
      keys.userIds,
      keys.resultIds,
    ]),
  );
}
