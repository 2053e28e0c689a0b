import { useState, type ComponentProps } from 'react';
import { useServices } from '../../hooks/useAppContext';
import type { DatePickerProps } from '../../services/nativeViews';
import { Chip } from '../ui/Chip';

interface DateChipProps extends Omit<ComponentProps<typeof Chip>, 'onPress'> {
  picker: Omit<DatePickerProps, 'onDismiss'>;
}

/** A chip that opens the platform's date picker. */
export function DateChip({ picker, ...chipProps }: DateChipProps) {
  const { DatePicker } = useServices().views;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="calendar-blank-outline"
        {...chipProps}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          {...picker}
          onSelect={date => {
            setIsOpen(false);
            picker.onSelect(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
