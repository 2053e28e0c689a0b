import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import type { Draft, TimeContent } from '../repositories/draftRepository';
import { getTimeEntryContext, logTime } from '../usecases/logTime';
import { isDraftAllowed, type TimeFormTarget } from '../usecases/openTimeDraft';
import type { TimerSegment } from '../usecases/timerSegment';
import {
  createTimeFormSchema,
  ERROR_FIELDS,
  parseDurationFields,
  type TimeFormError,
} from './timeFormSchema';
import { useAutosave } from './useAutosave';
import { useLocale } from './useLocale';
import { useToast } from './useToast';
import { useUserAction } from './useUserAction';
import { useUserContext } from './useUserContext';
import { useUserQuery } from './useUserQuery';

export type TimeFormState = ReturnType<typeof useTimeForm>;

/** After a save the form leaves the screen, or calls `onNextSegment` when the timer has another day. */
export function useTimeForm(
  target: TimeFormTarget,
  draft: Draft<TimeContent>,
  onNextSegment: (segment: TimerSegment) => void,
) {
  const context = useUserContext();
  const navigation = useNavigation();
  const showToast = useToast();
  const { languageTag } = useLocale();
  const [isFinished, setIsFinished] = useState(false);
  const autosave = useAutosave(
    draft,
    ({ hours, minutes, note }) =>
      !isDraftAllowed(target) || `${hours}${minutes}${note}`.trim() === '',
  );

  function saveEntry() {
    return autosave.finishDraft(
      content =>
        logTime(context, {
          ...target,
          ...content,
          minutes: parseDurationFields(content, languageTag) ?? 0,
          draftId: draft.id,
        }),
      ({ error }) => error === null,
    );
  }

  const saveAction = useUserAction(saveEntry, outcome => {
    if (outcome.error === 'no_longer_rejected') {
      showToast('activities.logTime.noLongerRejected');
    } else if (outcome.error) {
      formik.setFieldError(ERROR_FIELDS[outcome.error], outcome.error);
    } else {
      showToast('common.savedOnPhone');
      if (outcome.nextSegment) {
        onNextSegment(outcome.nextSegment);
      } else {
        setIsFinished(true);
      }
    }
  });

  const formik = useFormik({
    initialValues: draft.content,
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
    // Validation is asynchronous, so the submit of a second tap can arrive after the first was saved.
    onSubmit: () => void (autosave.isStopped() || saveAction.runAction()),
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
    /** A restored draft counts, because the user has not saved its time. */
    hasUnsavedEdits: (formik.dirty || draft.updatedAt !== null) && !isFinished,
    discardDraft: () =>
      void autosave
        .discardDraft()
        .catch(context.services.crashReporter.reportError),
    isSaving: saveAction.isPending || isFinished,
    changeValues(changes: Partial<TimeContent>) {
      const content = { ...autosave.getContent(), ...changes };
      autosave.setContent(content);
      void formik.setValues(content, formik.submitCount > 0);
    },
    submitForm: () =>
      void formik.submitForm().catch(() => showToast('errors.saveFailed')),
    closeForm: () => setIsFinished(true),
  };
}
