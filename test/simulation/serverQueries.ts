/** These read the tables directly, so that a fault in the pull's own queries cannot hide itself. */
export function listServerRecords({ environment, coordinator }) {
  return environment.queryRows(
    `select record.id, record.activity_id as "activityId", record.user_id as "userId", minutes, marker,
      voided_at is not null as "isVoided", record_type as "recordType",
      array(select sha256 from attachments where record.id in (update_id, result_id) and remote_key is not null
        order by sha256 collate "C") as "storedHashes"
    from (
      select id, activity_id, user_id, voided_at, minutes, note as marker, 'time_entry' as record_type from time_entries
      union all select id, activity_id, user_id, voided_at, null, body, 'update' from updates
      union all select id, activity_id, user_id, voided_at, null, "values" ->> 'marker', 'result' from results
      union all select id, activity_id, user_id, null, null, note, type::text from status_requests
    ) record
    where record.user_id = any(array(select id from users where org_id = $1))
    order by marker, record.id`,
    [coordinator.orgId],
  );
}

export function listServerActivities({ environment }, userId) {
  return environment.queryRows(
    `select a.id, a.title, a.status, t.leader_id = $1 as "isLeader"
    from activities a join teams t on t.id = a.team_id join projects p on p.id = a.project_id
      join team_members m on m.team_id = t.id and m.user_id = $1 and m.left_at is null
    where a.status <> 'draft' and p.archived_at is null order by a.id`,
    [userId],
  );
}
