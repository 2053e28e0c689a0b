import type { SignedInUser } from '../api/types';
import type { Database } from '../database/connection';
import type { Services } from '../services';
import type { Synchronizer } from '../sync/synchronizer';

/** What a use case of a signed-in user works with. */
export interface UserContext {
  user: SignedInUser;
  database: Database;
  services: Services;
  synchronizer: Synchronizer;
}
