import { Button, Group, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  IATI_IDENTIFIER_PATTERN,
  IATI_ORGANISATION_TYPES,
  MAX_IATI_IDENTIFIER_LENGTH,
  MAX_NAME_LENGTH,
} from '@waypost/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../api/client';
import { ErrorAlert } from '../../components/ErrorAlert';
import { OptionSelect } from '../../components/OptionSelect';
import { QueryContent } from '../../components/QueryContent';
import { CardsSkeleton } from '../../components/Skeletons';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useNotify } from '../../hooks/useNotify';
import { useValidators } from '../../hooks/useValidators';
import { LOCALE_OPTIONS } from './localeOptions';
import { SettingsCard } from './SettingsCard';

type Organisation = Schemas['Organisation'];

function getFormValues({
  name,
  defaultLocale,
  timeZone,
  iatiIdentifier,
  iatiOrganisationType,
  version,
}: Organisation) {
  return {
    name,
    defaultLocale,
    timeZone,
    iatiIdentifier: iatiIdentifier ?? '',
    iatiOrganisationType,
    expectedVersion: version,
  };
}

function OrganisationForm({ organisation }: { organisation: Organisation }) {
  const { t } = useTranslation();
  const { notifySuccess } = useNotify();
  const { requireText } = useValidators();
  const timeZones = api.useQuery(
    'get',
    '/admin/time-zones',
    {},
    { staleTime: 'static' },
  ).data?.timeZones;
  const editOrganisation = api.useMutation('patch', '/admin/organisation');
  const form = useForm({
    initialValues: getFormValues(organisation),
    validate: {
      name: requireText(MAX_NAME_LENGTH),
      iatiIdentifier: text =>
        !text.trim() || IATI_IDENTIFIER_PATTERN.test(text.trim())
          ? null
          : t('settings.iati.invalidIdentifier'),
    },
  });

  function resetForm(stored: Organisation) {
    form.setInitialValues(getFormValues(stored));
    form.reset();
  }

  const showStoredValues = useEffectEvent((stored: Organisation) => {
    if (!form.isDirty()) {
      resetForm(stored);
    }
  });
  useEffect(() => showStoredValues(organisation), [organisation]);

  const submission = useFormSubmit(form, async values => {
    resetForm(
      await editOrganisation.mutateAsync({
        body: {
          ...values,
          iatiIdentifier: values.iatiIdentifier.trim() || null,
        },
      }),
    );
    notifySuccess(t('common.saved'));
  });

  return (
    <form onSubmit={submission.handleSubmit}>
      <Stack gap="lg">
        <SettingsCard
          title={t('settings.general.title')}
          description={t('settings.general.description')}
        >
          <TextInput
            label={t('settings.general.name')}
            withAsterisk
            {...form.getInputProps('name')}
          />
          <OptionSelect
            label={t('settings.general.defaultLocale')}
            description={t('settings.general.defaultLocaleHint')}
            data={LOCALE_OPTIONS}
            {...form.getInputProps('defaultLocale')}
          />
          <OptionSelect
            label={t('settings.general.timeZone')}
            description={t('settings.general.timeZoneHint')}
            searchable
            nothingFoundMessage={t('common.noMatches')}
            data={(timeZones ?? [organisation.timeZone]).map(value => ({
              value,
              label: value.replaceAll('_', ' '),
            }))}
            {...form.getInputProps('timeZone')}
          />
        </SettingsCard>
        <SettingsCard
          title={t('settings.iati.title')}
          description={t('settings.iati.description')}
        >
          <TextInput
            label={t('settings.iati.identifier')}
            description={t('settings.iati.identifierHint')}
            maxLength={MAX_IATI_IDENTIFIER_LENGTH}
            dir="ltr"
            {...form.getInputProps('iatiIdentifier')}
          />
          <OptionSelect
            label={t('settings.iati.type')}
            clearable
            data={IATI_ORGANISATION_TYPES.map(value => ({
              value,
              label: t(`settings.iati.types.${value}`),
            }))}
            {...form.getInputProps('iatiOrganisationType')}
          />
        </SettingsCard>
        <ErrorAlert error={submission.error} />
        <Group justify="flex-end">
          <Button type="submit" loading={submission.isPending}>
            {t('common.save')}
          </Button>
        </Group>
      </Stack>
      <UnsavedChangesGuard hasChanges={() => form.isDirty()} />
    </form>
  );
}

export function OrganisationSettings() {
  return (
    <QueryContent
      query={api.useQuery('get', '/admin/organisation')}
      skeleton={<CardsSkeleton cardCount={2} cols={1} />}
    >
      {organisation => <OrganisationForm organisation={organisation} />}
    </QueryContent>
  );
}
