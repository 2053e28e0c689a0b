import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon, type IconName } from '../ui/Icon';
import { Text, type ColorName } from '../ui/Text';

interface IconCaptionProps {
  icon: IconName;
  color?: ColorName;
  text: string;
}

export function IconCaption({ icon, color, text }: IconCaptionProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} />
      <Text color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
}));
