import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface BannerRowProps {
  tone: 'offline' | 'neutral' | 'warning' | 'error';
  icon: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
}

export function BannerRow({
  tone,
  icon,
  title,
  message,
  onPress,
}: BannerRowProps) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const color = tone === 'offline' ? 'onOfflineBanner' : tone;
  const backgroundColor =
    tone === 'offline' ? colors.offlineBanner : tones[tone].background;
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <Text weight="semibold" color={color}>
          {title}
        </Text>
        {message ? (
          <Text size="sm" color={color}>
            {message}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" color={color} />}
    </Container>
  );
}

const useStyles = createStyleHook(({ spacing, controlHeights }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: controlHeights.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
}));
