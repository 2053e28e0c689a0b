import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Card } from './Card';

const LINE_WIDTHS = ['35%', '80%', '55%'] as const;

interface SkeletonProps {
  cardCount?: number;
}

/** Cards of grey lines. It does not animate, so it also suits reduced motion. */
export function Skeleton({ cardCount = 3 }: SkeletonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radii }) => ({
  list: { gap: spacing.md },
  line: {
    height: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
}));
