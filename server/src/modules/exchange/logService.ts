import type { AppContext } from '../../context';
import { addMilliseconds } from '../auth/tokens';
import { toApiError } from '../../http/errorHandler';
import type { Actor } from '../auth/sessionService';
import { sumBy } from '../reports/collections';
import {
  deleteAnonymousLogsBefore,
  findExchangeLogPage,
  insertExchangeLog,
  type NewExchangeLog,
} from './logRepository';
import type { ExchangeLogQuery } from './logSchemas';
import { removeInvalidCharacters, shortenText } from './text';

const MAX_MESSAGE_LENGTH = 500;
const ANONYMOUS_LOG_LIFETIME_MS = 30 * 24 * 3_600_000;

export type ExchangeCall = Pick<
  NewExchangeLog,
  'orgId' | 'apiKeyId' | 'userId' | 'direction' | 'format'
>;

export interface ExchangedProjects {
  projects: { id: string; activities: unknown[] }[];
}

export function listExchangeLogs(
  context: AppContext,
  actor: Actor,
  query: ExchangeLogQuery,
) {
  return findExchangeLogPage(context.database, actor.orgId, query);
}

/** Anyone can add rows without a known key, so these expire. An organisation's rows never do. */
export function deleteExpiredExchangeLogs({ database, getNow }: AppContext) {
  return deleteAnonymousLogsBefore(
    database,
    addMilliseconds(getNow(), -ANONYMOUS_LOG_LIFETIME_MS),
  );
}

/** Writes one log row whether `operation` resolves or rejects. Authorisation and parsing belong inside `operation`. */
export async function logExchange<Result extends ExchangedProjects>(
  { database }: AppContext,
  call: ExchangeCall,
  operation: () => Promise<Result>,
): Promise<Result> {
  const log = { ...call, entity: 'project' };
  const result = await operation().catch(async error => {
    const { code, message } = toApiError(error);
    await insertExchangeLog(database, {
      ...log,
      status: code,
      // A parser's message may quote the request body.
      message: shortenText(
        removeInvalidCharacters(message),
        MAX_MESSAGE_LENGTH,
      ),
    });
    throw error;
  });
  const { projects } = result;
  await insertExchangeLog(database, {
    ...log,
    status: 'ok',
    entityId: projects.length === 1 ? projects[0]?.id : null,
    projectCount: projects.length,
    activityCount: sumBy(projects, ({ activities }) => activities.length),
  });
  return result;
}
