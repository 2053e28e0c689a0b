import { MAP_ATTRIBUTION } from '@waypost/design-tokens';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Logo } from '../../components/ui/Logo';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { useServices } from '../../hooks/useAppContext';
import { createStyleHook } from '../../theme/createStyleHook';
import { useDiagnostics } from './useDiagnostics';

export function AboutScreen() {
  const { t } = useTranslation();
  const { appInfo, crashReporter } = useServices();
  const styles = useStyles();
  const diagnostics = useDiagnostics();
  const heading = `${t('common.appName')} ${appInfo.version}`;

  function shareDiagnostics() {
    const message = [
      heading,
      ...diagnostics.map(({ label, value }) => `${label}: ${value}`),
    ].join('\n');
    Share.share({ message }).catch(crashReporter.reportError);
  }

  return (
    <Screen
      header={<TopBar title={t('settings.about.title')} />}
      footer={
        <Button
          label={t('settings.about.share')}
          icon="share-variant-outline"
          variant="tonal"
          onPress={shareDiagnostics}
        />
      }
    >
      <ScrollContent>
        <View style={styles.brand}>
          <Logo />
          <Text size="lg" weight="semibold">
            {heading}
          </Text>
        </View>
        <ListCard>
          {diagnostics.map(({ label, value }) => (
            <ListRow key={label} title={label} subtitle={value} />
          ))}
        </ListCard>
        <Text size="xs" color="textMuted" isCentered>
          {t('settings.about.mapCredit', { sources: MAP_ATTRIBUTION })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  brand: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
}));
