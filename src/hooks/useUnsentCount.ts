import { countUnsentRecords } from '../repositories/unsyncedWorkRepository';
import { useUserQuery } from './useUserQuery';

/** Records that the server has not acknowledged together with all of their files. */
export function useUnsentCount(): number {
  return (
    useUserQuery(['unsentCount'], ({ database }) =>
      countUnsentRecords(database),
    ).data ?? 0
  );
}
