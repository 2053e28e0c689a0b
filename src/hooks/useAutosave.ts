import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Draft } from '../repositories/draftRepository';
import { createDraftAutosave } from '../usecases/draftAutosave';
import { useUserContext } from './useUserContext';

/** Also writes the draft when the app goes to the background and when the form closes. */
export function useAutosave<Content extends object>(
  draft: Draft<Content>,
  isEmpty: (content: Content) => boolean,
) {
  const context = useUserContext();
  const { lifecycle } = context.services;
  const queryClient = useQueryClient();
  const [autosave] = useState(() =>
    createDraftAutosave(context, draft, isEmpty),
  );

  useEffect(() => {
    const unsubscribe = lifecycle.onForegroundChange(autosave.flushDraft);
    return () => {
      unsubscribe();
      void autosave.flushDraft().then(() => queryClient.invalidateQueries());
    };
  }, [autosave, lifecycle, queryClient]);

  return autosave;
}
