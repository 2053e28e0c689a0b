import type { StyleProp, ViewStyle } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { getColor, Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  outlined: 'primary',
  tonal: 'info',
  text: 'primary',
  danger: 'error',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Its label wraps, which Paper's button does not allow, so large text and French fit. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={label}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? (
        <Spinner size={theme.iconSizes.md} color={getColor(theme, color)} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        size={variant === 'text' ? 'md' : 'lg'}
        weight="semibold"
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(
  ({ colors, tones, spacing, radii, borderWidths, controlHeights }) => ({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: controlHeights.button,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.card,
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.primary },
    outlined: {
      backgroundColor: colors.surface,
      borderWidth: borderWidths.thin,
      borderColor: colors.inputOutline,
    },
    tonal: { backgroundColor: colors.primaryContainer },
    text: {
      minHeight: controlHeights.touchTarget,
      paddingHorizontal: spacing.md,
    },
    danger: { backgroundColor: tones.error.background },
  }),
);
