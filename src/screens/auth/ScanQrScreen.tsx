import { colors as palettes } from '@waypost/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Spinner } from '../../components/ui/Spinner';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { useServices } from '../../hooks/useAppContext';
import { createStyleHook } from '../../theme/createStyleHook';
import { getServerHost } from '../../usecases/session/checkServer';
import type { StackScreenProps } from '../routeTypes';
import { useQrSignIn } from './useQrSignIn';

export function ScanQrScreen({ navigation }: StackScreenProps<'ScanQr'>) {
  const { t } = useTranslation();
  const { QrScanner } = useServices().views;
  const styles = useStyles();
  const {
    handleScan,
    resumeScanning,
    signInWith,
    unconfirmedCredential,
    error,
    isPending,
    isScanning,
  } = useQrSignIn();

  const footer = (
    <>
      {error ? (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={error}
          action={{ label: t('auth.scanAgain'), onPress: resumeScanning }}
        />
      ) : (
        <Text size="lg" color="textSecondary" isCentered aria-live="polite">
          {t(isPending ? 'auth.signingIn' : 'auth.scanHint')}
        </Text>
      )}
      <Button
        label={t('auth.enterCode')}
        icon="dialpad"
        variant="outlined"
        onPress={() => navigation.replace('EnterCode')}
      />
    </>
  );

  return (
    <Screen header={<TopBar title={t('auth.scanQr')} />} footer={footer}>
      <QrScanner
        isActive={isScanning}
        onScan={handleScan}
        onUnavailable={() =>
          navigation.replace('EnterCode', { cameraProblem: 'unavailable' })
        }
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={styles.frame}>
          {isPending && <Spinner size="large" color={palettes.light.surface} />}
        </View>
      </View>
      {unconfirmedCredential && (
        <ConfirmSheet
          title={t('auth.server.switchTitle', {
            host: getServerHost(unconfirmedCredential.serverUrl),
          })}
          message={t('auth.server.switchMessage')}
          confirmLabel={t('auth.server.confirm')}
          onConfirm={() => signInWith(unconfirmedCredential)}
          onDismiss={resumeScanning}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing, borderWidths }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  frame: {
    width: '64%',
    aspectRatio: 1,
    justifyContent: 'center',
    borderRadius: spacing.xl,
    borderWidth: borderWidths.edge,
    borderColor: palettes.light.surface,
  },
}));
