import {
  Menu,
  Text,
  UnstyledButton,
  useMantineColorScheme,
} from '@mantine/core';
import { mdiAccountCircleOutline, mdiCheck, mdiLogout } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { fetchClient } from '../api/client';
import { isSessionError, type SignedInUser } from '../api/session';
import { Icon } from '../components/Icon';
import { UserAvatar } from '../components/UserAvatar';
import { useNotify } from '../hooks/useNotify';
import { COLOR_SCHEMES } from './colorSchemes';
import classes from './Sidebar.module.css';

/** Loads a new document, so none of the user's data stays in memory. */
async function signOut() {
  const { error } = await fetchClient.POST('/auth/sign-out');
  if (error && !isSessionError(error)) {
    throw error;
  }
  window.location.assign('/sign-in');
}

export function UserMenu({ user }: { user: SignedInUser }) {
  const { t } = useTranslation();
  const { notifyError } = useNotify();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  return (
    <Menu position="top-start" width="28ch">
      <Menu.Target>
        <UnstyledButton
          className={classes.user}
          aria-label={t('shell.userMenu', { name: user.displayName })}
        >
          <UserAvatar name={user.displayName} />
          <div className={classes.caption}>
            <Text fz="var(--font-size-compact)" fw={600} truncate>
              <bdi>{user.displayName}</bdi>
            </Text>
            <Text size="xs" c="dimmed">
              {t(`teams.roles.${user.role}`)}
            </Text>
          </div>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          component={Link}
          to="/settings?tab=account"
          leftSection={<Icon path={mdiAccountCircleOutline} />}
        >
          {t('shell.account')}
        </Menu.Item>
        <Menu.Divider />
        <Menu.Label>{t('shell.appearance')}</Menu.Label>
        {COLOR_SCHEMES.map(({ value, icon }) => (
          <Menu.Item
            key={value}
            aria-current={value === colorScheme}
            leftSection={<Icon path={icon} />}
            rightSection={
              value === colorScheme && <Icon path={mdiCheck} size="sm" />
            }
            onClick={() => setColorScheme(value)}
          >
            {t(`shell.colorSchemes.${value}`)}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item
          leftSection={<Icon path={mdiLogout} isDirectional />}
          onClick={() => signOut().catch(notifyError)}
        >
          {t('shell.signOut')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
