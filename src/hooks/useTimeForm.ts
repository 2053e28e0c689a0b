import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import {
  getTimeEntryContext,
  logTime,
  type LogTimeInput,
} from '../usecases/logTime';
import type { TimerSegment } from '../usecases/timerSegment';
import {
  createTimeFormSchema,
  ERROR_FIELDS,
  parseDurationFields,
  type TimeFormError,
  type TimeFormValues,
} from './timeFormSchema';
import { useLocale } from './useLocale';
import { useToast } from './useToast';
import { useUserAction } from './useUserAction';
import { useUserContext } from './useUserContext';
import { useUserQuery } from './useUserQuery';

export type TimeFormTarget = Pick<
  LogTimeInput,
  'activityId' | 'correctedRecordId' | 'isFromTimer'
>;

export type TimeFormState = ReturnType<typeof useTimeForm>;

/** After a save the form leaves the screen, or calls `onNextSegment` when the timer has another day. */
export function useTimeForm(
  target: TimeFormTarget,
  initialValues: TimeFormValues,
  onNextSegment: (segment: TimerSegment) => void,
) {
  const context = useUserContext();
  const navigation = useNavigation();
  const showToast = useToast();
  const { languageTag } = useLocale();
  const [isFinished, setIsFinished] = useState(false);
  // Validation is asynchronous, so the submit of a second tap can arrive after the first was saved.
  const isSavedRef = useRef(false);

  const saveAction = useUserAction(logTime, outcome => {
    if (outcome.error === 'no_longer_rejected') {
      showToast('activities.logTime.noLongerRejected');
    } else if (outcome.error) {
      formik.setFieldError(ERROR_FIELDS[outcome.error], outcome.error);
    } else {
      isSavedRef.current = true;
      showToast('common.savedOnPhone');
      if (outcome.nextSegment) {
        onNextSegment(outcome.nextSegment);
      } else {
        setIsFinished(true);
      }
    }
  });

  const formik = useFormik<TimeFormValues>({
    initialValues,
    validateOnChange: false,
    async validate(values) {
      const entryContext = await getTimeEntryContext(
        context,
        target.activityId,
        values.date,
      );
      const { error } = createTimeFormSchema(
        entryContext,
        languageTag,
      ).safeParse(values);
      return Object.fromEntries(
        error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
      );
    },
    onSubmit(values) {
      if (!isSavedRef.current) {
        const minutes = parseDurationFields(values, languageTag) ?? 0;
        saveAction.runAction({
          ...target,
          date: values.date,
          minutes,
          note: values.note,
        });
      }
    },
  });
  const { values } = formik;
  const { data: entryContext } = useUserQuery(
    ['timeEntryContext', target.activityId, values.date],
    () => getTimeEntryContext(context, target.activityId, values.date),
  );

  // Leaving waits for this render, which has lifted the warning about unsaved edits.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return {
    values,
    errors: formik.errors as { date?: TimeFormError; minutes?: TimeFormError },
    totalMinutes: parseDurationFields(values, languageTag),
    loggedMinutesOnDate: entryContext?.loggedMinutesOnDate ?? 0,
    hasUnsavedEdits: formik.dirty && !isFinished,
    isSaving: saveAction.isPending || isFinished,
    changeValues: (changes: Partial<TimeFormValues>) =>
      void formik.setValues(
        current => ({ ...current, ...changes }),
        formik.submitCount > 0,
      ),
    submitForm: () =>
      void formik.submitForm().catch(() => showToast('errors.saveFailed')),
    closeForm: () => setIsFinished(true),
  };
}
