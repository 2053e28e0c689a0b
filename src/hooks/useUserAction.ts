import { Keyboard } from 'react-native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import type { UserContext } from '../usecases/userContext';
import { useToast } from './useToast';
import { useUserContext } from './useUserContext';

/**
 * Runs a use case, then refreshes the screens. A second call while one is running is ignored, so
 * a double tap saves once. An exception is reported and shown as a toast; expected refusals are
 * return values.
 */
export function useUserAction<Input = void, Output = void>(
  runUseCase: (context: UserContext, input: Input) => Promise<Output>,
  onSuccess?: (output: Output, input: Input) => void,
) {
  const context = useUserContext();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isRunningRef = useRef(false);

  const { mutate, isPending, isError } = useMutation({
    mutationFn: (input: Input) => runUseCase(context, input),
    onSuccess(output, input) {
      void queryClient.invalidateQueries();
      onSuccess?.(output, input);
    },
    onError(error) {
      context.services.crashReporter.reportError(error);
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      showToast('errors.saveFailed');
    },
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function runAction(input: Input) {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutate(input);
    }
  }

  return { runAction, isPending, isError };
}
