import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  detail?: string;
}

export function SectionTitle({ title, detail }: SectionTitleProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        weight="semibold"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? <Text color="textMuted">{detail}</Text> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
}));
