import { isCalendarDate } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useServices } from '../../hooks/useAppContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface DateInputProps {
  label: string;
  /** A `CalendarDate`, or empty. */
  value: string;
  hasError: boolean;
  onChange: (value: string) => void;
}

export function DateInput({
  label,
  value,
  hasError,
  onChange,
}: DateInputProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices().views;
  const { formatDate } = useFormatters();
  const today = useToday();
  const styles = useStyles();
  const [isPickerShown, setIsPickerShown] = useState(false);
  const hasDate = isCalendarDate(value);
  const text = hasDate
    ? formatDate(value, 'long')
    : t('reporting.result.pickDate');
  return (
    <View style={[styles.box, hasError && styles.invalid]}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerShown(true);
        }}
        style={styles.button}
      >
        <Text
          size="lg"
          color={hasDate ? 'text' : 'textMuted'}
          style={styles.text}
        >
          {text}
        </Text>
        {!hasDate && <Icon name="calendar-outline" />}
      </Touchable>
      {hasDate && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('reporting.result.clearDate')}
          onPress={() => onChange('')}
        />
      )}
      {isPickerShown && (
        <DatePicker
          date={hasDate ? value : today}
          onSelect={date => {
            setIsPickerShown(false);
            onChange(date);
          }}
          onDismiss={() => setIsPickerShown(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, tones, spacing, radii, borderWidths, controlHeights }) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.inputOutline,
      borderWidth: borderWidths.thin,
      borderRadius: radii.input,
    },
    invalid: {
      borderColor: tones.error.accent,
      borderWidth: borderWidths.focus,
    },
    button: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: controlHeights.input,
      paddingHorizontal: spacing.md,
    },
    text: { flex: 1 },
  }),
);
