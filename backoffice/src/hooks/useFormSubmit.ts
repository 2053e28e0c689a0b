import type { FormErrors, UseFormReturnType } from '@mantine/form';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../api/client';
import { useAsyncAction } from './useAsyncAction';

/**
 * Validates and submits `form`. The server's `details` become field errors; any other failure is
 * returned as `error`. The values are never reset.
 */
export function useFormSubmit<Values>(
  form: UseFormReturnType<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { runAction, isPending, error } = useAsyncAction();

  function focusFirstError(errors: FormErrors) {
    const selector = Object.keys(errors)
      .map(path => `form [data-path="${CSS.escape(path)}"]`)
      .join();
    document.querySelector<HTMLElement>(selector)?.focus();
  }

  function getFieldErrors(failure: unknown): FormErrors {
    if (!isApiError(failure)) {
      return {};
    }
    const message = t(
      failure.code === 'invalid_input'
        ? 'common.validation.invalid'
        : `errors.${failure.code}`,
    );
    const visibleDetails = (failure.details ?? []).filter(({ field }) =>
      form.getInputNode(field),
    );
    return Object.fromEntries(
      visibleDetails.map(({ field }) => [field, message]),
    );
  }

  async function submitValues(values: Values) {
    try {
      await onSubmit(values);
    } catch (failure) {
      if (isApiError(failure) && failure.code === 'version_conflict') {
        void queryClient.invalidateQueries();
      }
      const fieldErrors = getFieldErrors(failure);
      if (Object.keys(fieldErrors).length === 0) {
        throw failure;
      }
      form.setErrors(fieldErrors);
      focusFirstError(fieldErrors);
    }
  }

  return {
    handleSubmit: form.onSubmit(
      () => runAction(() => submitValues(form.getValues())),
      focusFirstError,
    ),
    isPending,
    error,
  };
}
