import { v4 as createUuid } from 'uuid';
import type { PhoneSession } from '../api/types';
import type { SecureStore } from '../services/secureStore';
import type { Preferences } from '../store/preferenceStore';

const SESSION_KEY = 'session';
const PREFERENCES_KEY = 'preferences';

/** Tokens are kept with their server's address, so they are never sent to another. */
export interface StoredSession extends PhoneSession {
  serverUrl: string;
}

async function getJson<Value>(
  secureStore: SecureStore,
  key: string,
): Promise<Value | null> {
  return JSON.parse((await secureStore.getValue(key)) ?? 'null');
}

export function getStoredSession(secureStore: SecureStore) {
  return getJson<StoredSession>(secureStore, SESSION_KEY);
}

export function saveSession(secureStore: SecureStore, session: StoredSession) {
  return secureStore.setValue(SESSION_KEY, JSON.stringify(session));
}

export function deleteStoredSession(secureStore: SecureStore) {
  return secureStore.deleteValue(SESSION_KEY);
}

export function getStoredPreferences(secureStore: SecureStore) {
  return getJson<Partial<Preferences>>(secureStore, PREFERENCES_KEY);
}

export function savePreferences(
  secureStore: SecureStore,
  preferences: Partial<Preferences>,
) {
  return secureStore.setValue(PREFERENCES_KEY, JSON.stringify(preferences));
}

/** Creates the key on first use, and reads it back so that no database is encrypted with a key that was not stored. */
export async function ensureDatabaseKey(
  secureStore: SecureStore,
  userId: string,
): Promise<string> {
  const keyName = `database.${userId}`;
  if ((await secureStore.getValue(keyName)) === null) {
    await secureStore.setValue(
      keyName,
      `${createUuid()}${createUuid()}`.replace(/-/g, ''),
    );
  }
  const databaseKey = await secureStore.getValue(keyName);
  if (databaseKey === null) {
    throw new Error(`The keychain did not store ${keyName}`);
  }
  return databaseKey;
}
