import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useNotify } from '../../hooks/useNotify';

export function useComplete() {
  const { t } = useTranslation();
  const { notifySuccess, notifyError } = useNotify();
  return api.useMutation('post', '/admin/activities/{id}/complete', {
    onSuccess: () => notifySuccess(t('monitor.complete.done', { count: 1 })),
    onError: notifyError,
  });
}

export function useReopen() {
  const { t } = useTranslation();
  const { notifySuccess, notifyError } = useNotify();
  return api.useMutation('post', '/admin/activities/{id}/reopen', {
    onSuccess: () =>
      notifySuccess(t('monitor.reopen.done'), t('monitor.reopen.detail')),
    onError: notifyError,
  });
}
