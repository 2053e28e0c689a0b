import { ACCESS_CODE_LENGTH, normalizeDigits } from '@waypost/domain';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { createStyleHook } from '../../theme/createStyleHook';

interface CodeInputProps {
  label: string;
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
  ref: Ref<TextInput>;
}

/** One real input under a row of boxes, so pasting, deleting and screen readers work as usual. */
export function CodeInput({
  label,
  code,
  hasError,
  onChange,
  onSubmit,
  ref,
}: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused
    ? Math.min(code.length, ACCESS_CODE_LENGTH - 1)
    : null;
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {Array.from({ length: ACCESS_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === activeIndex && styles.active,
              hasError && styles.invalid,
            ]}
          >
            <Text size="xxl" weight="semibold">
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label={label}
        value={code}
        onChangeText={text =>
          onChange(
            normalizeDigits(text)
              .replace(/\D/g, '')
              .slice(0, ACCESS_CODE_LENGTH),
          )
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={onSubmit}
        inputMode="numeric"
        autoComplete="one-time-code"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyleHook(
  ({
    colors,
    tones,
    spacing,
    radii,
    borderWidths,
    controlHeights,
    isRightToLeft,
  }) => ({
    // Digits read left to right in Arabic too.
    row: {
      flexDirection: isRightToLeft ? 'row-reverse' : 'row',
      gap: spacing.sm,
    },
    box: {
      flex: 1,
      minHeight: controlHeights.input + spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.input,
      borderWidth: borderWidths.thin,
      borderColor: colors.inputOutline,
      backgroundColor: colors.surface,
    },
    active: { borderWidth: borderWidths.focus, borderColor: colors.primary },
    invalid: {
      borderWidth: borderWidths.focus,
      borderColor: tones.error.accent,
    },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { opacity: 0.02, color: 'transparent' },
  }),
);
