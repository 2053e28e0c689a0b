import type { AppContext } from '../../context';
import type { Connection } from '../../database/statements';
import type { Actor } from '../auth/sessionService';
import { findChangedRows, STREAMS, type Stream } from './changeRepository';
import { listDistinct } from './listDistinct';
import {
  formatPageToken,
  parsePageToken,
  type PagePosition,
} from './pageToken';
import type { PullPage, PullQuery } from './pullSchemas';
import { findReferences, type ReferenceKeys } from './referenceRepository';
import {
  findCursor,
  getScope,
  savePhoneReport,
  type PhoneReport,
} from './scopeRepository';

type ChangedRows = Pick<PullPage, Stream>;

const FIRST_PULL_SINCE = new Date(0).toISOString();

async function startPull(
  context: AppContext,
  actor: Actor,
  query: PullQuery & PhoneReport,
): Promise<PagePosition> {
  const pool = context.database.$client;
  const since = query.since ?? FIRST_PULL_SINCE;
  await savePhoneReport(pool, actor.sessionId, query, context.getNow());
  const cursor = (await findCursor(pool))?.toISOString() ?? since;
  return { since, cursor, stream: STREAMS[0], afterId: null };
}

/** Fills one page from the streams in order. `nextPosition` is null when they are exhausted. */
async function readChangedRows(
  connection: Connection,
  userId: string,
  position: PagePosition,
  pageSize: number,
) {
  const rows: ChangedRows = {
    activities: [],
    timeEntries: [],
    updates: [],
    results: [],
    attachments: [],
    statusRequests: [],
    activityTotals: [],
  };
  let limit = pageSize;
  for (const stream of STREAMS.slice(STREAMS.indexOf(position.stream))) {
    const afterId = stream === position.stream ? position.afterId : null;
    const streamRows = await findChangedRows(connection, stream, {
      userId,
      since: position.since,
      afterId,
      limit,
    });
    Object.assign(rows, { [stream]: streamRows });
    limit -= streamRows.length;
    const lastRow = streamRows.at(-1);
    if (lastRow && limit === 0) {
      const lastId = 'id' in lastRow ? lastRow.id : lastRow.activityId;
      return { rows, nextPosition: { ...position, stream, afterId: lastId } };
    }
  }
  return { rows, nextPosition: null };
}

function listReferenceKeys({
  activities,
  timeEntries,
  updates,
  results,
  statusRequests,
}: ChangedRows): ReferenceKeys {
  return {
    projectIds: listDistinct(activities.map(({ projectId }) => projectId)),
    teamIds: listDistinct(activities.map(({ teamId }) => teamId)),
    templateIds: listDistinct(activities.map(({ templateId }) => templateId)),
    userIds: listDistinct([
      ...[...timeEntries, ...updates, ...results, ...statusRequests].map(
        ({ userId }) => userId,
      ),
      ...timeEntries.map(({ enteredById }) => enteredById),
    ]),
    resultIds: results.map(({ id }) => id),
  };
}

export async function pullChanges(
  context: AppContext,
  actor: Actor,
  query: PullQuery & PhoneReport,
): Promise<PullPage> {
  const pool = context.database.$client;
  const position = query.pageToken
    ? parsePageToken(query.pageToken)
    : await startPull(context, actor, query);
  const { rows, nextPosition } = await readChangedRows(
    pool,
    actor.userId,
    position,
    query.pageSize,
  );
  const references = await findReferences(
    pool,
    actor.userId,
    query.pageToken ? null : position.since,
    listReferenceKeys(rows),
  );
  if (nextPosition) {
    return {
      ...rows,
      ...references,
      nextPageToken: formatPageToken(nextPosition),
    };
  }
  return {
    ...rows,
    ...references,
    ...(await getScope(pool, actor, query.scopeHash)),
    nextPageToken: null,
    cursor: position.cursor,
    serverTime: context.getNow(),
  };
}
