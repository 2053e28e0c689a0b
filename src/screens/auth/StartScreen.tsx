import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { useAppContext } from '../../hooks/useAppContext';
import { restoreSession } from '../../usecases/session/restoreSession';

interface StartScreenProps {
  isUnreadable: boolean;
}

export function StartScreen({ isUnreadable }: StartScreenProps) {
  const { t } = useTranslation();
  const app = useAppContext();
  return (
    <Screen>
      {isUnreadable ? (
        <EmptyState
          icon="lock-alert-outline"
          title={t('errors.unreadableTitle')}
          message={t('errors.unreadableMessage')}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: () => void restoreSession(app),
          }}
        />
      ) : (
        <View
          accessible
          aria-busy
          aria-label={t('common.loading')}
          style={styles.center}
        >
          <Logo isLarge />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
