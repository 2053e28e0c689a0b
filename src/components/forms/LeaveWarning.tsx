import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface LeaveWarningProps {
  isEnabled: boolean;
  /** Read at the moment of leaving, for a save that finished after the last render. */
  isSaved?: () => boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onLeave?: () => void;
}

/** Asks before the close button, the back button or a swipe discards edits. */
export function LeaveWarning({
  isEnabled,
  isSaved,
  onLeave,
  ...texts
}: LeaveWarningProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (isSaved?.()) {
      navigation.dispatch(action);
    } else {
      // A sheet that opens later gets no keyboard event, so the keyboard would cover it.
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  return (
    blockedAction && (
      <ConfirmSheet
        {...texts}
        isDestructive
        onConfirm={() => {
          setBlockedAction(undefined);
          onLeave?.();
          navigation.dispatch(blockedAction);
        }}
        onDismiss={() => setBlockedAction(undefined)}
      />
    )
  );
}
