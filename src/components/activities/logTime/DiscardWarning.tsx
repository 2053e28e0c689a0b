import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface DiscardWarningProps {
  hasUnsavedEdits: boolean;
}

/** Asks before the close button, the back button or a swipe discards edits. */
export function DiscardWarning({ hasUnsavedEdits }: DiscardWarningProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedEdits, ({ data }) =>
    setBlockedAction(data.action),
  );
  return (
    blockedAction && (
      <ConfirmSheet
        isDestructive
        title={t('activities.logTime.discard.title')}
        message={t('activities.logTime.discard.message')}
        confirmLabel={t('activities.logTime.discard.confirm')}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onDismiss={() => setBlockedAction(null)}
      />
    )
  );
}
