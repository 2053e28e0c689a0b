import {
  Group,
  Input,
  SegmentedControl,
  Stack,
  useMantineColorScheme,
} from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { isLocale } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { sessionQueryOptions } from '../../api/session';
import { Icon } from '../../components/Icon';
import { OptionSelect } from '../../components/OptionSelect';
import { useNotify } from '../../hooks/useNotify';
import { COLOR_SCHEMES } from '../../shell/colorSchemes';
import { useSignedInUser } from '../../shell/useSignedInUser';
import { LOCALE_OPTIONS } from './localeOptions';
import { PasswordForm } from './PasswordForm';
import { SettingsCard } from './SettingsCard';

const AUTO_LOCALE = 'auto';

export function AccountSettings() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const user = useSignedInUser();
  const { notifyError } = useNotify();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const editAccount = api.useMutation('patch', '/admin/account', {
    onSuccess: session =>
      queryClient.setQueryData(sessionQueryOptions.queryKey, session),
    onError: notifyError,
  });

  return (
    <Stack gap="lg">
      <SettingsCard
        title={t('settings.display.title')}
        description={t('settings.display.description')}
      >
        <OptionSelect
          label={t('settings.display.language')}
          description={t('settings.display.languageHint')}
          data={[
            { value: AUTO_LOCALE, label: t('settings.display.auto') },
            ...LOCALE_OPTIONS,
          ]}
          value={user.locale ?? AUTO_LOCALE}
          onChange={value =>
            editAccount.mutate({
              body: { locale: value && isLocale(value) ? value : null },
            })
          }
        />
        <Input.Wrapper label={t('shell.appearance')} labelElement="div">
          <SegmentedControl
            fullWidth
            aria-label={t('shell.appearance')}
            value={colorScheme}
            onChange={setColorScheme}
            data={COLOR_SCHEMES.map(({ value, icon }) => ({
              value,
              label: (
                <Group component="span" gap="sm" justify="center" wrap="nowrap">
                  <Icon path={icon} size="sm" />
                  {t(`shell.colorSchemes.${value}`)}
                </Group>
              ),
            }))}
          />
        </Input.Wrapper>
      </SettingsCard>
      <SettingsCard
        title={t('auth.password')}
        description={t('settings.password.description', { email: user.email })}
      >
        <PasswordForm />
      </SettingsCard>
    </Stack>
  );
}
