import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { TimeFormError } from '../../../hooks/timeFormSchema';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTimeForm } from '../../../hooks/useTimeForm';
import { useToday } from '../../../hooks/useToday';
import type { Activity } from '../../../repositories/activityRepository';
import type { Draft, TimeContent } from '../../../repositories/draftRepository';
import { createStyleHook } from '../../../theme/createStyleHook';
import type { TimeFormTarget } from '../../../usecases/openTimeDraft';
import type { TimerSegment } from '../../../usecases/timerSegment';
import { IconCaption } from '../../forms/IconCaption';
import { LeaveWarning } from '../../forms/LeaveWarning';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen, ScrollContent } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { NoteField } from '../NoteField';
import { DurationCard } from './DurationCard';
import { EntryDateField } from './EntryDateField';
import { TimerNotice } from './TimerNotice';

interface TimeFormProps {
  activity: Activity;
  target: TimeFormTarget;
  draft: Draft<TimeContent>;
  onNextSegment: (segment: TimerSegment) => void;
}

export function TimeForm({
  activity,
  target,
  draft,
  onNextSegment,
}: TimeFormProps) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const form = useTimeForm(target, draft, onNextSegment);
  const { values, errors, totalMinutes, loggedMinutesOnDate } = form;
  // Sync center lists such a draft and can discard it, so viewing it must not.
  const isDraftBlocked = activity.isReadOnly && draft.updatedAt !== null;
  const firstError = errors.date ?? errors.minutes;
  useEffect(() => {
    if (firstError) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [firstError]);
  const translateError = (error?: TimeFormError) =>
    error &&
    t(`activities.logTime.errors.${error}`, {
      duration: formatDuration(loggedMinutesOnDate),
      date: formatDate(activity.startDate, 'long'),
    });
  const saveLabel = totalMinutes
    ? t('activities.logTime.saveDuration', {
        duration: formatDuration(totalMinutes),
      })
    : t('activities.logTime.save');
  return (
    <Screen
      header={
        <TopBar
          variant="form"
          title={t('activities.actions.LogTime')}
          subtitle={activity.title}
        />
      }
      footer={
        <Button
          label={saveLabel}
          isLoading={form.isSaving}
          onPress={form.submitForm}
        />
      }
    >
      <ScrollContent ref={scrollRef} contentContainerStyle={styles.content}>
        {activity.status === 'completed' && (
          <Notice
            tone="warning"
            icon="lock-outline"
            message={t('activities.logTime.closed')}
          />
        )}
        {target.isFromTimer && <TimerNotice onDiscarded={form.closeForm} />}
        <EntryDateField
          date={values.date}
          activityStartDate={activity.startDate}
          error={translateError(errors.date)}
          onChange={date => form.changeValues({ date })}
        />
        <DurationCard form={form} error={translateError(errors.minutes)} />
        <NoteField
          note={values.note}
          onChange={note => form.changeValues({ note })}
        />
        {totalMinutes && !firstError && !form.isSaving ? (
          <IconCaption
            icon="clock-outline"
            text={t(
              values.date === today
                ? 'activities.logTime.totalToday'
                : 'activities.logTime.totalOnDate',
              {
                duration: formatDuration(loggedMinutesOnDate + totalMinutes),
                date: formatDate(values.date),
              },
            )}
          />
        ) : null}
      </ScrollContent>
      <LeaveWarning
        isEnabled={form.hasUnsavedEdits && !isDraftBlocked}
        title={t('activities.logTime.discard.title')}
        message={t('activities.logTime.discard.message')}
        confirmLabel={t('activities.logTime.discard.confirm')}
        onLeave={form.discardDraft}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { gap: spacing.lg },
}));
