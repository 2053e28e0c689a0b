import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { UserContext } from '../usecases/userContext';
import { useUserContext } from './useUserContext';

/** Reads local data once per mount, for a form whose starting point a sync must not change. */
export function useInitialData<Data>(
  readData: (context: UserContext) => Promise<Data>,
) {
  const context = useUserContext();
  return useQuery({
    queryKey: ['initialData', useId()],
    queryFn: () => readData(context),
    staleTime: 'static',
    gcTime: 0,
  });
}
