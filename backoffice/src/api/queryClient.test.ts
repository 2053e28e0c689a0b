import { QueryObserver } from '@tanstack/react-query';
import { afterEach, expect, it, vi } from 'vitest';
import { createQueryClient, refreshAfterPendingRequests } from './queryClient';

afterEach(() => vi.unstubAllGlobals());

it('refetches a query whose first load was pending during the change', async () => {
  vi.stubGlobal('document', { hidden: false });
  const queryClient = createQueryClient();
  const queryFn = vi
    .fn()
    .mockResolvedValueOnce('before')
    .mockResolvedValue('after');
  new QueryObserver(queryClient, { queryKey: ['title'], queryFn }).subscribe(
    () => {},
  );

  await refreshAfterPendingRequests(queryClient);

  expect(queryClient.getQueryData(['title'])).toBe('after');
});
