import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FORM_ROUTES } from '../../../hooks/formRoutes';
import { useActivityDrafts } from '../../../hooks/useActivityTimeline';
import { useFormatters } from '../../../hooks/useFormatters';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

interface DraftListProps {
  activityId: string;
}

export function DraftList({ activityId }: DraftListProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const navigation = useNavigation();
  const drafts = useActivityDrafts(activityId);
  return (
    drafts.length > 0 && (
      <ListCard>
        {drafts.map(({ id, type, updatedAt }) => (
          <ListRow
            key={id}
            icon="pencil-outline"
            title={t(`activities.detail.draft.${type}`)}
            subtitle={formatTimestamp(updatedAt)}
            onPress={() =>
              navigation.navigate(FORM_ROUTES[type], {
                activityId,
                draftId: id,
              })
            }
          />
        ))}
      </ListCard>
    )
  );
}
