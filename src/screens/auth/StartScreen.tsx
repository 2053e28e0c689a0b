import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';

export function StartScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <View
        accessible
        aria-busy
        aria-label={t('common.loading')}
        style={styles.center}
      >
        <Logo isLarge />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
