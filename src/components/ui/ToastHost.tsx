import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppContext } from '../../hooks/useAppContext';
import { createStyleHook } from '../../theme/createStyleHook';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

export function ToastHost() {
  const { t } = useTranslation();
  const { toastStore, services } = useAppContext();
  const { toast } = useStore(toastStore);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = toast && String(t(toast.messageKey, toast.values ?? {}));

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
      return services.clock.schedule(
        () => toastStore.setState({ toast: null }),
        TOAST_DURATION_MS,
      );
    }
  }, [message, toast, services, toastStore]);

  return message ? (
    <View style={[styles.toast, { marginBottom: insets.bottom }]}>
      <Text weight="medium" color="onOfflineBanner">
        {message}
      </Text>
    </View>
  ) : null;
}

const useStyles = createStyleHook(
  ({ colors, spacing, radii, controlHeights }) => ({
    toast: {
      position: 'absolute',
      start: spacing.lg,
      end: spacing.lg,
      bottom: controlHeights.button + spacing.xxl + spacing.sm,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.offlineBanner,
      pointerEvents: 'none',
    },
  }),
);
