import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { TopBar } from '../../components/ui/TopBar';
import { AccessButtons } from './AccessButtons';

export function ReauthenticateScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<TopBar title={t('auth.expired.title')} />}
      footer={<AccessButtons />}
    >
      <ScrollContent>
        <EmptyState
          icon="account-key-outline"
          title={t('auth.expired.heading')}
          message={t('auth.expired.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
