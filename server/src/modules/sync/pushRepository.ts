import type { ErrorCode } from '@waypost/domain';
import { defineStatement, type Connection } from '../../database/statements';
import type { PushItem } from './pushSchemas';

export type AcceptedItem = PushItem & { activityId: string };

export interface Refusal {
  id: string;
  type: PushItem['type'];
  activityId: string | null;
  code: ErrorCode;
  rejectionCount: number;
}

interface Author {
  orgId: string;
  userId: string;
}

/** `typesByField` names the item's fields; each is stored in the column of the same name in snake case. */
function defineInsert(
  table: string,
  itemType: PushItem['type'],
  typesByField: Record<string, string>,
) {
  const fields = Object.entries({
    id: 'uuid',
    activityId: 'uuid',
    createdAt: 'timestamptz',
    ...typesByField,
  });
  const columns = fields.map(
    ([field]) =>
      `"${field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)}"`,
  );
  const definitions = fields.map(([field, type]) => `"${field}" ${type}`);
  return {
    itemType,
    insertRows: defineStatement(`
      insert into ${table} (org_id, user_id, ${columns.join()})
      select $1, $2, * from json_to_recordset($3) as item (${definitions.join()})
    `),
  };
}

/** Attachments follow the records that they refer to. */
const INSERTS = [
  defineInsert('time_entries', 'time_entry', {
    date: 'date',
    minutes: 'integer',
    note: 'text',
  }),
  defineInsert('updates', 'update', {
    body: 'text',
    attachmentIds: 'uuid[]',
    declarationAccepted: 'boolean',
    declarationText: 'text',
    lat: 'float8',
    lng: 'float8',
  }),
  defineInsert('results', 'result', {
    templateId: 'uuid',
    templateVersion: 'integer',
    values: 'jsonb',
  }),
  defineInsert('attachments', 'attachment', {
    updateId: 'uuid',
    resultId: 'uuid',
    fileName: 'text',
    mime: 'text',
    bytes: 'integer',
    sha256: 'text',
  }),
  defineInsert('status_requests', 'activity_start', {
    type: 'status_request_type',
  }),
  defineInsert('status_requests', 'completion_request', {
    type: 'status_request_type',
    note: 'text',
  }),
];

export async function insertItems(
  connection: Connection,
  { orgId, userId }: Author,
  items: AcceptedItem[],
) {
  for (const { itemType, insertRows } of INSERTS) {
    const rows = items.filter(({ type }) => type === itemType);
    if (rows.length > 0) {
      await insertRows(connection, [orgId, userId, JSON.stringify(rows)]);
    }
  }
}

// A retry that is refused for the same reason leaves a dismissed refusal dismissed.
const upsertRefusalRows = defineStatement(`
  insert into record_refusals (org_id, user_id, refused_at, record_id, record_type, activity_id, code, rejection_count)
  select $1, $2, $3, * from json_to_recordset($4)
    as refusal (id uuid, type text, "activityId" uuid, code text, "rejectionCount" integer)
  on conflict (user_id, record_id) do update
  set code = excluded.code, rejection_count = greatest(record_refusals.rejection_count, excluded.rejection_count),
    refused_at = case when record_refusals.code = excluded.code then record_refusals.refused_at else excluded.refused_at end,
    dismissed_at = case when record_refusals.code = excluded.code then record_refusals.dismissed_at end
  where record_refusals.code <> excluded.code or record_refusals.rejection_count < excluded.rejection_count
`);

export async function upsertRefusals(
  connection: Connection,
  { orgId, userId }: Author,
  refusals: Refusal[],
  refusedAt: Date,
) {
  if (refusals.length > 0) {
    await upsertRefusalRows(connection, [
      orgId,
      userId,
      refusedAt,
      JSON.stringify(refusals),
    ]);
  }
}

const deleteRefusalRows = defineStatement(
  'delete from record_refusals where user_id = $1 and record_id = any($2)',
);

export async function deleteRefusals(
  connection: Connection,
  userId: string,
  recordIds: string[],
) {
  if (recordIds.length > 0) {
    await deleteRefusalRows(connection, [userId, recordIds]);
  }
}
