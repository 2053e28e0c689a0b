import type { AppContext } from '../../context';
import { translateStoreError } from '../../storage/storeErrors';
import { pingDatabase } from './repository';

export async function checkReadiness(context: AppContext): Promise<void> {
  await Promise.all([
    pingDatabase(context.database.$client),
    context.mediaStore.checkHealth().catch(translateStoreError),
  ]);
}
