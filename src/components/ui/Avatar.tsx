import { getAvatarTone, getInitials } from '@waypost/design-tokens';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { createStyleHook } from '../../theme/createStyleHook';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

export function Avatar({ name, isLarge }: AvatarProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  const tone = getAvatarTone(name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isLarge && styles.large,
        { backgroundColor: tones[tone].background },
      ]}
    >
      <Text
        size={isLarge ? 'xl' : 'sm'}
        weight="semibold"
        color={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, radii }) => ({
  avatar: {
    width: spacing.xxl,
    aspectRatio: 1,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: spacing.xxxl + spacing.xs },
}));
