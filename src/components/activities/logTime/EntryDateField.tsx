import { addDays, type CalendarDate } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { createStyleHook } from '../../../theme/createStyleHook';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { DateChip } from '../DateChip';

interface EntryDateFieldProps {
  date: CalendarDate;
  activityStartDate: CalendarDate;
  error?: string;
  onChange: (date: CalendarDate) => void;
}

export function EntryDateField({
  date,
  activityStartDate,
  error,
  onChange,
}: EntryDateFieldProps) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const recentDates = [today, addDays(today, -1)];
  const isRecent = recentDates.includes(date);
  // Android's picker throws when its minimum lies after its maximum.
  const minimumDate =
    activityStartDate <= today ? activityStartDate : undefined;
  return (
    <Field label={t('activities.logTime.date')} error={error}>
      <View style={styles.chips}>
        {recentDates.map(recentDate => (
          <Chip
            key={recentDate}
            label={formatRelativeDate(recentDate)}
            isSelected={recentDate === date}
            onPress={() => onChange(recentDate)}
          />
        ))}
        <DateChip
          label={isRecent ? t('activities.logTime.pickDate') : formatDate(date)}
          isSelected={!isRecent}
          picker={{ date, minimumDate, maximumDate: today, onSelect: onChange }}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
