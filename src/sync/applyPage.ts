import type { PullPage } from '../api/types';
import type { Database } from '../database/connection';
import { acknowledgeRecords } from '../repositories/outboxRepository';
import {
  RECORD_TABLES,
  upsertPulledRows,
  type PulledTable,
} from '../repositories/pulledRowRepository';
import { deleteUploads } from '../repositories/uploadQueueRepository';
import { PULLED_TABLES, ROW_MAPPERS } from './pulledRows';

/** Each chunk is one transaction. Its size bounds how long the JavaScript thread and a save must wait. */
const CHUNK_ROW_COUNT = 250;

type PulledEntity = PullPage[PulledTable][number];

/** Pulling one's own record or file acknowledges it. */
async function acknowledgeEntities(
  transaction: Database,
  userId: string,
  entities: PulledEntity[],
) {
  const recordIds: string[] = [];
  const attachmentIds: string[] = [];
  for (const entity of entities) {
    if ('userId' in entity && entity.userId === userId) {
      if (!('remoteKey' in entity)) {
        recordIds.push(entity.id);
      } else if (entity.remoteKey) {
        attachmentIds.push(entity.id);
      }
    }
  }
  if (recordIds.length > 0) {
    await acknowledgeRecords(transaction, recordIds);
  }
  if (attachmentIds.length > 0) {
    await deleteUploads(transaction, attachmentIds);
  }
}

async function applyTable<Table extends PulledTable>(
  database: Database,
  userId: string,
  table: Table,
  entities: PullPage[Table][number][],
) {
  for (let start = 0; start < entities.length; start += CHUNK_ROW_COUNT) {
    const chunk = entities.slice(start, start + CHUNK_ROW_COUNT);
    await database.transaction().execute(async transaction => {
      await upsertPulledRows(transaction, table, chunk.map(ROW_MAPPERS[table]));
      await acknowledgeEntities(transaction, userId, chunk);
    });
  }
}

export function hasRows(page: PullPage): boolean {
  return PULLED_TABLES.some(table => page[table].length > 0);
}

/** False for a page that only returns the user's own records, which follows every save. */
export function isScopeAffected(page: PullPage, userId: string): boolean {
  return (
    page.visibleActivityIds !== undefined ||
    page.activities.length + page.teams.length > 0 ||
    [...RECORD_TABLES, 'attachments' as const].some(table =>
      page[table].some(record => record.userId !== userId),
    )
  );
}

/** Applying a page twice, or only in part before it is applied again, does no harm. */
export async function applyPage(
  database: Database,
  userId: string,
  page: PullPage,
): Promise<void> {
  for (const table of PULLED_TABLES) {
    await applyTable(database, userId, table, page[table]);
  }
}
