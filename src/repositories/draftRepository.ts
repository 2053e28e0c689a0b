import { sql } from 'kysely';
import type { CalendarDate } from '@waypost/domain';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import type { ImportedFile } from './attachmentRepository';

/** The duration is text as typed. */
export interface TimeContent {
  date: CalendarDate;
  hours: string;
  minutes: string;
  note: string;
}

export interface UpdateContent {
  body: string;
  files: ImportedFile[];
  isDeclarationAccepted: boolean;
}

export interface ResultContent {
  templateId: string;
  templateVersion: number;
  /** Text as typed, keyed by field key. */
  answers: Record<string, string>;
  /** Keyed by field key. */
  photos: Record<string, ImportedFile>;
}

export type DraftType = Tables['drafts']['type'];

/** The draft of a correction has the id of the rejected record. */
export interface Draft<Content> {
  id: string;
  activityId: string;
  type: DraftType;
  content: Content;
  /** Null until the draft is stored. */
  updatedAt: string | null;
}

/** Without an `id`, finds the activity's latest draft that is not a correction. */
export async function findDraft<Content>(
  database: Database,
  {
    id,
    activityId,
    type,
  }: { id?: string; activityId: string; type: DraftType },
): Promise<Draft<Content> | undefined> {
  const drafts = database
    .selectFrom('drafts')
    .selectAll()
    .where('activityId', '=', activityId)
    .where('type', '=', type)
    .orderBy('updatedAt', 'desc');
  const row = await (
    id
      ? drafts.where('id', '=', id)
      : drafts.where(
          'id',
          'not in',
          database.selectFrom('outbox').select('recordId'),
        )
  ).executeTakeFirst();
  return (
    row && {
      id: row.id,
      activityId,
      type,
      content: JSON.parse(row.contentJson),
      updatedAt: row.updatedAt,
    }
  );
}

export async function upsertDraft(
  database: Database,
  { content, ...columns }: Draft<object> & { updatedAt: string },
): Promise<void> {
  await database
    .replaceInto('drafts')
    .values({ ...columns, contentJson: JSON.stringify(content) })
    .execute();
}

export async function deleteDraft(
  database: Database,
  id: string,
): Promise<void> {
  await database.deleteFrom('drafts').where('id', '=', id).execute();
}

/** The paths of the files of one draft, or of every draft. */
export async function listDraftPaths(
  database: Database,
  id?: string,
): Promise<string[]> {
  const { rows } = await sql<{
    localPath: string;
  }>`select node.value as localPath
    from drafts, json_tree(drafts.contentJson) as node
    where node.key = 'localPath' and drafts.id = coalesce(${id ?? null}, drafts.id)`.execute(
    database,
  );
  return rows.map(({ localPath }) => localPath);
}
