import type { AppContext } from '../../context';
import { ApiError, requireFound } from '../../errors';
import { insertAuditLogs } from '../audit/repository';
import type { Actor } from '../auth/sessionService';
import { createToken, hashToken } from '../auth/tokens';
import {
  findApiKeyByHash,
  findApiKeyPage,
  insertApiKey,
  lockApiKey,
  setApiKeyRevokedAt,
  type ApiKey,
} from './keyRepository';
import type { NewApiKey } from './keySchemas';
import type { PageQuery } from './schemas';

/** Lets people and secret scanners recognise a key. */
const API_KEY_PREFIX = 'waypost_';

export function listApiKeys(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
) {
  return findApiKeyPage(context.database, actor.orgId, query);
}

export function createApiKey(
  context: AppContext,
  actor: Actor,
  input: NewApiKey,
) {
  const apiKey = `${API_KEY_PREFIX}${createToken()}`;
  return context.database.transaction(async transaction => {
    const stored = await insertApiKey(transaction, {
      ...input,
      orgId: actor.orgId,
      keyHash: hashToken(apiKey),
    });
    await insertAuditLogs(
      transaction,
      actor,
      { action: 'create', entityType: 'api_key' },
      [stored],
    );
    return { ...stored, apiKey };
  });
}

export function revokeApiKey(context: AppContext, actor: Actor, id: string) {
  return context.database.transaction(async transaction => {
    const stored = requireFound(
      await lockApiKey(transaction, actor.orgId, id),
      'API key',
    );
    if (!stored.revokedAt) {
      await setApiKeyRevokedAt(transaction, id, context.getNow());
      await insertAuditLogs(
        transaction,
        actor,
        { action: 'revoke', entityType: 'api_key' },
        [stored],
      );
    }
  });
}

/** Returns a revoked key too, so that its refused call reaches its organisation's log. */
export async function identifyApiKey(
  context: AppContext,
  token: string | undefined,
) {
  return token === undefined
    ? undefined
    : findApiKeyByHash(context.database, hashToken(token));
}

/** A `write` key also reads. */
export function requireScope(
  apiKey: ApiKey | undefined,
  requiredScope: ApiKey['scope'],
): ApiKey {
  if (!apiKey || apiKey.revokedAt) {
    throw new ApiError(
      'unauthenticated',
      'The API key in the Authorization header is missing, unknown or revoked',
    );
  }
  if (requiredScope === 'write' && apiKey.scope !== 'write') {
    throw new ApiError(
      'forbidden',
      'The API key has scope read, but this call needs scope write',
    );
  }
  return apiKey;
}
