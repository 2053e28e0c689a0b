import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon, type IconName } from '../ui/Icon';
import { Text, type TextProps } from '../ui/Text';

interface IconTextProps extends TextProps {
  icon: IconName;
}

/** A muted line of text after a small icon. */
export function IconText({ icon, ...textProps }: IconTextProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size="sm" />
      <Text size="sm" color="textMuted" {...textProps} style={styles.text} />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
}));
