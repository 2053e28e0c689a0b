import { LOCALE_NAMES } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '../../components/ui/Chip';
import { Logo } from '../../components/ui/Logo';
import { Notice } from '../../components/ui/Notice';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAppContext } from '../../hooks/useAppContext';
import { useLocale } from '../../hooks/useLocale';
import { createStyleHook } from '../../theme/createStyleHook';
import { DirectionNotice } from '../settings/DirectionNotice';
import { LanguageSheet } from '../settings/LanguageSheet';
import { AccessButtons } from './AccessButtons';
import { ServerLink } from './ServerLink';
import { WelcomePicture } from './WelcomePicture';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const styles = useStyles();
  const wasRevoked = useStore(
    useAppContext().sessionStore,
    session => session.status === 'signedOut' && session.wasRevoked,
  );
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <Screen>
      <ScrollContent style={styles.page} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo />
          <Text size="xxl" weight="bold" numberOfLines={1} style={styles.name}>
            {t('common.appName')}
          </Text>
          <Chip
            icon="translate"
            label={LOCALE_NAMES[locale]}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
        </View>
        <DirectionNotice />
        {wasRevoked && (
          <Notice
            tone="warning"
            icon="account-lock-outline"
            message={t('auth.revoked')}
          />
        )}
        <WelcomePicture />
        <Text role="heading" size="display" weight="bold">
          {t('auth.headline')}
        </Text>
        <Text size="lg" color="textMuted">
          {t('auth.introduction')}
        </Text>
        <View style={styles.actions}>
          <AccessButtons />
          <ServerLink />
        </View>
      </ScrollContent>
      {isLanguageSheetOpen && (
        <LanguageSheet onDismiss={() => setIsLanguageSheetOpen(false)} />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  page: { backgroundColor: colors.surface },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xs,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  actions: { marginTop: 'auto', gap: spacing.sm },
}));
