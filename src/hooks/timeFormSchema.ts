import {
  MAX_NOTE_LENGTH,
  parseNumber,
  validateTimeEntry,
  type TimeEntryContext,
  type TimeEntryError,
} from '@waypost/domain';
import { z } from 'zod';
import type { TimeContent } from '../repositories/draftRepository';

export type TimeFormError = TimeEntryError | 'not_a_number';

/** A duration's error is stored under `minutes`, whichever of its two inputs caused it. */
export const ERROR_FIELDS = {
  not_a_number: 'minutes',
  invalid_minutes: 'minutes',
  daily_limit_exceeded: 'minutes',
  date_in_future: 'date',
  date_before_start: 'date',
} as const satisfies Record<TimeFormError, keyof TimeContent>;

/** An empty input is zero and hours may have decimals. Returns null for text that is not such a number. */
export function parseDurationFields(
  values: TimeContent,
  locale: string,
): number | null {
  const hours = parseNumber(values.hours.trim() || '0', locale);
  const minutes = parseNumber(values.minutes.trim() || '0', locale);
  return hours === null || minutes === null || hours < 0 || minutes < 0
    ? null
    : Math.round(hours * 60) + minutes;
}

/** Each issue's message is a `TimeFormError`. */
export function createTimeFormSchema(
  entryContext: TimeEntryContext,
  locale: string,
) {
  return z
    .object({
      date: z.string(),
      hours: z.string(),
      minutes: z.string(),
      note: z.string().max(MAX_NOTE_LENGTH),
    })
    .superRefine((values, { addIssue }) => {
      const minutes = parseDurationFields(values, locale);
      const error =
        minutes === null
          ? 'not_a_number'
          : validateTimeEntry({ date: values.date, minutes }, entryContext);
      if (error) {
        addIssue({
          code: 'custom',
          path: [ERROR_FIELDS[error]],
          message: error,
        });
      }
    });
}
