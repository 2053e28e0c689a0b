import { createStyleHook } from '../../theme/createStyleHook';
import { ListCard } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioListProps<Value extends string> {
  options: { value: Value; label: string }[];
  selectedValue: string | undefined;
  onSelect: (value: Value) => void;
}

export function RadioList<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: RadioListProps<Value>) {
  const styles = useStyles();
  return (
    <ListCard>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              size="lg"
              color={isSelected ? 'primary' : 'textMuted'}
            />
            <Text size="lg" hasOwnDirection style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ListCard>
  );
}

const useStyles = createStyleHook(({ colors, spacing, controlHeights }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: controlHeights.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
