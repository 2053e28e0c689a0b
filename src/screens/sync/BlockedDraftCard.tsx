import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { FORM_ROUTES } from '../../hooks/formRoutes';
import type { BlockedDraft } from '../../repositories/queueRepository';
import { IconTile, QueueCard } from './QueueCard';

interface BlockedDraftCardProps {
  draft: BlockedDraft;
  onDiscard: () => void;
}

export function BlockedDraftCard({
  draft: { id, type, activityId, activityTitle },
  onDiscard,
}: BlockedDraftCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewDraft = () =>
    navigation.navigate(FORM_ROUTES[type], {
      activityId,
      draftId: id,
    });
  return (
    <QueueCard
      leading={<IconTile icon="file-edit-outline" />}
      title={t(`reporting.recordTypes.${type}`)}
      subtitle={activityTitle ?? t('sync.unknownActivity')}
      trailing={
        <Badge tone="neutral" icon="pencil-outline" label={t('sync.draft')} />
      }
      onPress={viewDraft}
      actions={[
        { label: t('sync.view'), onPress: viewDraft },
        { label: t('sync.discard'), onPress: onDiscard },
      ]}
    />
  );
}
