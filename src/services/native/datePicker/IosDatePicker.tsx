import DateTimePicker from '@react-native-community/datetimepicker';
import { colors, controlHeights, radii, spacing } from '@waypost/design-tokens';
import { getLocalDate } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DatePickerProps } from '../../nativeViews';
import { getDateProps } from './dateProps';

/** The iOS calendar reports a change of month or year as a new value, so the choice needs a confirmation. */
export function IosDatePicker({
  date,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const scheme = useTheme().dark ? 'dark' : 'light';
  const { backdrop, surface, primary } = colors[scheme];
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(date);

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={[styles.fill, { backgroundColor: backdrop }]}>
        <Pressable accessible={false} style={styles.fill} onPress={onDismiss} />
        <View
          style={[
            styles.sheet,
            { backgroundColor: surface, paddingBottom: insets.bottom },
          ]}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            locale={i18n.language}
            themeVariant={scheme}
            accentColor={primary}
            {...getDateProps({ date: selectedDate, minimumDate, maximumDate })}
            onValueChange={(_event, value) =>
              setSelectedDate(getLocalDate(value))
            }
          />
          <View style={styles.actions}>
            <Button
              style={styles.fill}
              contentStyle={styles.button}
              onPress={onDismiss}
            >
              {t('native.cancel')}
            </Button>
            <Button
              mode="contained"
              style={styles.fill}
              contentStyle={styles.button}
              onPress={() => onSelect(selectedDate)}
            >
              {t('native.chooseDate')}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  actions: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  button: { minHeight: controlHeights.button },
});
