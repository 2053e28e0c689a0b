import { notifications } from '@mantine/notifications';
import { mdiAlertOutline, mdiCheck, mdiExclamation } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/client';
import { Icon } from '../components/Icon';

const NOTIFICATION_STYLES = {
  success: { icon: mdiCheck, autoClose: 5_000 },
  warning: { icon: mdiAlertOutline, autoClose: 15_000 },
  error: { icon: mdiExclamation, autoClose: 15_000 },
};

export function useNotify() {
  const { t } = useTranslation();

  function showNotification(
    tone: keyof typeof NOTIFICATION_STYLES,
    title: string,
    message?: ReactNode,
  ) {
    const { icon, autoClose } = NOTIFICATION_STYLES[tone];
    notifications.show({
      title,
      message,
      autoClose,
      color: tone,
      role: tone === 'error' ? 'alert' : 'status',
      icon: <Icon path={icon} size="sm" />,
      withBorder: true,
      closeButtonProps: { 'aria-label': t('common.dismiss') },
    });
  }

  return {
    notifySuccess: (title: string, message?: ReactNode) =>
      showNotification('success', title, message),
    notifyWarning: (title: string, message?: ReactNode) =>
      showNotification('warning', title, message),
    notifyError: (error: unknown) =>
      showNotification('error', t(`errors.${getErrorCode(error)}`)),
  };
}
