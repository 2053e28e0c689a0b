import {
  getStoredPreferences,
  savePreferences,
} from '../repositories/keychainRepository';
import type { Preferences } from '../store/preferenceStore';
import type { AppContext } from './appContext';

/** Stores only what the user chose, so a later build's defaults still apply to the rest. */
export async function updatePreferences(
  { services, preferenceStore }: AppContext,
  changes: Partial<Preferences>,
): Promise<void> {
  const storedPreferences = await getStoredPreferences(services.secureStore);
  await savePreferences(services.secureStore, {
    ...storedPreferences,
    ...changes,
  });
  preferenceStore.setState(changes);
}
