import { MAX_ATTACHMENT_COUNT } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useAppContext';
import { useFormatters } from '../../hooks/useFormatters';
import type { PickProblem } from '../../usecases/pickAttachments';
import { Notice } from '../ui/Notice';

interface PickProblemNoticeProps {
  problem: PickProblem;
  onAcceptLowStorage: () => void;
}

export function PickProblemNotice({
  problem: { code, fileName, bytes = 0 },
  onAcceptLowStorage,
}: PickProblemNoticeProps) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { formatBytes } = useFormatters();
  const message = t(`reporting.pickProblems.${code}`, {
    name: fileName,
    size: formatBytes(bytes),
    limit: MAX_ATTACHMENT_COUNT,
  });
  switch (code) {
    case 'camera_denied':
    case 'microphone_denied':
      return (
        <Notice
          tone="info"
          icon={
            code === 'camera_denied' ? 'camera-off-outline' : 'microphone-off'
          }
          message={message}
          action={{
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          }}
        />
      );
    case 'low_storage':
      return (
        <Notice
          tone="warning"
          icon="harddisk"
          message={message}
          action={{
            label: t('reporting.files.continueAnyway'),
            onPress: onAcceptLowStorage,
          }}
        />
      );
    default:
      return (
        <Notice tone="error" icon="alert-circle-outline" message={message} />
      );
  }
}
