import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import type { TimeFormState } from '../../../hooks/useTimeForm';
import { createStyleHook } from '../../../theme/createStyleHook';
import { formatDurationFields } from '../../../usecases/openTimeDraft';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { FieldError } from '../../ui/Field';
import { Input } from '../../ui/Input';
import { Text } from '../../ui/Text';

const INCREMENTS_MINUTES = [15, 30, 60, 240];
const MAX_INPUT_LENGTH = 5;
/** The digits are large already, and must fit side by side. */
const MAX_DIGIT_FONT_SCALE = 1.3;

interface DurationCardProps {
  form: TimeFormState;
  error?: string;
}

export function DurationCard({ form, error }: DurationCardProps) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const styles = useStyles();

  function renderInput(unit: 'hours' | 'minutes') {
    return (
      <View style={styles.unit}>
        <Input
          aria-label={t(`activities.logTime.${unit}`)}
          value={form.values[unit]}
          onChangeText={text => form.changeValues({ [unit]: text })}
          placeholder={formatNumber(0)}
          inputMode={unit === 'hours' ? 'decimal' : 'numeric'}
          maxLength={MAX_INPUT_LENGTH}
          maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}
          selectTextOnFocus
          hasError={Boolean(error)}
          style={styles.input}
        />
        <Text color="textMuted" isCentered aria-hidden>
          {t(`activities.logTime.${unit}`)}
        </Text>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.inputs}>
        {renderInput('hours')}
        <Text
          size="display"
          weight="bold"
          color="textMuted"
          allowFontScaling={false}
          aria-hidden
          style={styles.colon}
        >
          :
        </Text>
        {renderInput('minutes')}
      </View>
      {error ? <FieldError message={error} /> : null}
      <View style={styles.increments}>
        {INCREMENTS_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            label={`+${formatDuration(minutes)}`}
            onPress={() =>
              form.changeValues(
                formatDurationFields((form.totalMinutes ?? 0) + minutes),
              )
            }
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(
  ({ spacing, fonts, fontSizes, isRightToLeft }) => ({
    card: {
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.md,
    },
    // A clock time reads from left to right in every script.
    inputs: {
      flexDirection: isRightToLeft ? 'row-reverse' : 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.xl,
    },
    unit: { flex: 1, gap: spacing.xs },
    input: {
      minHeight: spacing.xxxl + spacing.xl,
      textAlign: 'center',
      fontFamily: fonts.bold,
      fontSize: fontSizes.display,
    },
    colon: { marginTop: spacing.lg },
    increments: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: spacing.sm,
    },
  }),
);
