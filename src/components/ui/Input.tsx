import { useState, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';

export interface InputProps extends TextInputProps {
  icon?: IconName;
  hasError?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Input({
  icon,
  hasError,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        containerStyle,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        keyboardAppearance={scheme}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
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
    fonts,
    fontSizes,
    isRightToLeft,
  }) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.input,
      borderWidth: borderWidths.thin,
      borderColor: colors.inputOutline,
      backgroundColor: colors.surface,
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 ${borderWidths.thin}px ${colors.primary}`,
    },
    invalid: {
      borderColor: tones.error.accent,
      boxShadow: `0 0 0 ${borderWidths.thin}px ${tones.error.accent}`,
    },
    icon: { paddingStart: spacing.md, marginEnd: -spacing.xs },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: controlHeights.input,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: fontSizes.lg,
      // Unlike `Text`, an input does not mirror its alignment with the layout.
      textAlign: isRightToLeft ? 'right' : 'auto',
    },
    multiline: {
      minHeight: 2 * controlHeights.input + spacing.lg,
      paddingVertical: spacing.md,
      textAlignVertical: 'top',
    },
  }),
);
