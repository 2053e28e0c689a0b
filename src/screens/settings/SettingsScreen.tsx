import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/ui/Avatar';
import { Card, ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserContext } from '../../hooks/useUserContext';
import { useUserQuery } from '../../hooks/useUserQuery';
import { createStyleHook } from '../../theme/createStyleHook';
import { getUsedBytes } from '../../usecases/getUsedBytes';
import { DirectionNotice } from './DirectionNotice';
import { PreferenceCard } from './PreferenceCard';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const navigation = useNavigation();
  const styles = useStyles();
  const { user, services } = useUserContext();
  const { data: usedBytes } = useUserQuery(['usedBytes'], getUsedBytes);
  return (
    <Screen header={<TopBar variant="tab" title={t('common.tabs.Settings')} />}>
      <ScrollContent>
        <Card style={styles.profile}>
          <Avatar name={user.displayName} isLarge />
          <View style={styles.profileTexts}>
            <Text size="lg" weight="semibold">
              {user.displayName}
            </Text>
            <Text color="textMuted">
              {t(`settings.roles.${user.role}`)} · {user.organisation.name}
            </Text>
            <Text color="textMuted" selectable>
              {user.email}
            </Text>
          </View>
        </Card>
        <SectionTitle title={t('settings.preferences')} />
        <DirectionNotice />
        <PreferenceCard />
        <SectionTitle title={t('settings.thisPhone')} />
        <ListCard>
          <ListRow
            icon="harddisk"
            title={t('settings.storage')}
            value={usedBytes === undefined ? undefined : formatBytes(usedBytes)}
            onPress={() => navigation.navigate('Storage')}
          />
          <ListRow
            icon="information-outline"
            title={t('settings.about.title')}
            value={services.appInfo.version}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(() => ({
  profile: { flexDirection: 'row', alignItems: 'center' },
  profileTexts: { flex: 1 },
}));
