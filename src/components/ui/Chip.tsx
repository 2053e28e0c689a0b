import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'info' : 'textSecondary';
  return (
    <Touchable
      onPress={() => onPress()}
      aria-label={label}
      aria-selected={isSelected}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        <Text
          weight="medium"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size="sm" color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(
  ({ colors, spacing, radii, borderWidths, controlHeights }) => ({
    target: {
      minHeight: controlHeights.touchTarget,
      justifyContent: 'center',
      flexShrink: 1,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.full,
      borderWidth: borderWidths.thin,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    label: { flexShrink: 1 },
  }),
);
