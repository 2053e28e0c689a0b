import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TimelineRecord } from '../../repositories/timelineRepository';
import { createStyleHook } from '../../theme/createStyleHook';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SyncBadge } from './SyncBadge';

interface RecordCardProps {
  record: Pick<TimelineRecord, 'id' | 'recordType' | 'voidedAt' | 'syncState'>;
  title: string;
  text: string | null;
  caption: string;
  hasSyncBadge: boolean;
  leading?: ReactNode;
  children?: ReactNode;
}

/** A record in a list. Pressing it opens the whole record. */
export function RecordCard({
  record,
  title,
  text,
  caption,
  hasSyncBadge,
  leading,
  children,
}: RecordCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { id: recordId, recordType, voidedAt, syncState } = record;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('RecordDetail', { recordId, recordType })
      }
      style={styles.target}
    >
      <Card style={styles.card}>
        {leading}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text
              weight="semibold"
              color={voidedAt ? 'textMuted' : 'text'}
              style={[styles.title, voidedAt !== null && styles.voided]}
            >
              {title}
            </Text>
            {voidedAt ? (
              <Badge
                tone="neutral"
                icon="cancel"
                label={t('activities.timeline.voided')}
              />
            ) : (
              hasSyncBadge && <SyncBadge state={syncState} />
            )}
          </View>
          {text ? (
            <Text color="textSecondary" numberOfLines={2}>
              {text}
            </Text>
          ) : null}
          {children}
          <Text size="sm" color="textMuted" numberOfLines={2}>
            {caption}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  target: { marginTop: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: spacing.md },
  texts: { flex: 1, gap: spacing.xs / 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  voided: { textDecorationLine: 'line-through' },
}));
