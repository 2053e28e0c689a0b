import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UserContext } from '../usecases/userContext';
import { useUserContext } from './useUserContext';

/** Reads local data, and reads it again after each user action and each change made by sync. */
export function useUserQuery<Data>(
  queryKey: readonly unknown[],
  readData: (context: UserContext) => Promise<Data>,
) {
  const context = useUserContext();
  return useQuery({
    queryKey: [context.user.id, ...queryKey],
    queryFn: () => readData(context),
    placeholderData: keepPreviousData,
  });
}
