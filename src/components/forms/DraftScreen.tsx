import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import type { DraftControls } from '../../hooks/useDraftForm';
import { createStyleHook } from '../../theme/createStyleHook';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Screen, ScrollContent } from '../ui/Screen';
import { TopBar } from '../ui/TopBar';
import { LeaveWarning } from './LeaveWarning';

interface DraftScreenProps {
  title: string;
  subtitle?: string;
  form: DraftControls;
  footer: ReactNode;
  /** Replaces `children` and `footer` while the activity is closed or hidden. */
  readOnlyContent: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of an autosaved form. Leaving needs a confirmation only after an autosave has failed. */
export function DraftScreen({
  title,
  subtitle,
  form,
  footer,
  readOnlyContent,
  scrollRef,
  children,
}: DraftScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isDiscardShown, setIsDiscardShown] = useState(false);
  return (
    <Screen
      header={
        <TopBar
          variant="form"
          title={title}
          subtitle={subtitle}
          trailing={
            form.savedAt && (
              <IconButton
                icon="trash-can-outline"
                color="textMuted"
                label={t('reporting.draft.discard')}
                onPress={() => {
                  Keyboard.dismiss();
                  setIsDiscardShown(true);
                }}
              />
            )
          }
        />
      }
      footer={
        !form.isReadOnly && (
          <>
            {form.hasFailed && (
              <Notice
                tone="error"
                icon="alert-circle-outline"
                message={t('reporting.draft.saveFailed')}
              />
            )}
            {footer}
          </>
        )
      }
    >
      <ScrollContent ref={scrollRef} contentContainerStyle={styles.content}>
        {form.isReadOnly ? (
          <>
            <Notice
              tone="neutral"
              icon="lock-outline"
              message={t(
                form.activity?.isVisible
                  ? 'reporting.draft.closed'
                  : 'reporting.draft.hidden',
              )}
            />
            {readOnlyContent}
          </>
        ) : (
          <>
            {form.isCorrection && (
              <Notice
                tone="info"
                icon="pencil-outline"
                message={t('reporting.draft.correcting')}
              />
            )}
            {children}
          </>
        )}
      </ScrollContent>
      {isDiscardShown && (
        <ConfirmSheet
          isDestructive
          title={t('reporting.draft.discardTitle')}
          message={t('reporting.draft.discardMessage')}
          confirmLabel={t('sync.discard')}
          onConfirm={() => {
            setIsDiscardShown(false);
            form.discard();
          }}
          onDismiss={() => setIsDiscardShown(false)}
        />
      )}
      <LeaveWarning
        isEnabled={form.hasFailed}
        isSaved={form.isFinished}
        title={t('reporting.draft.leaveTitle')}
        message={t('reporting.draft.saveFailed')}
        confirmLabel={t('reporting.draft.leave')}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { gap: spacing.lg + spacing.xs },
}));
