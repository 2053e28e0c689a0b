import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getLocalDate } from '@waypost/domain';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../../nativeViews';
import { getDateProps } from './dateProps';

/** The library's component reopens its dialog, and resets the choice, whenever a callback changes. */
export function AndroidDatePicker({
  date,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const selectDate = useEffectEvent(onSelect);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      ...getDateProps({ date, minimumDate, maximumDate }),
      onValueChange: (_event, value) => selectDate(getLocalDate(value)),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [date, minimumDate, maximumDate]);

  return null;
}
