import { Group, SimpleGrid, Stack, Textarea, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/DateField';
import {
  ProjectSelect,
  TeamSelect,
  TemplateSelect,
} from '../../../components/EntitySelects';
import { LocationPicker } from '../../../components/map/LocationPicker';
import { NumberField } from '../../../components/NumberField';
import { formatCoordinates, parseCoordinates } from './coordinates';
import type { ActivityForm } from './useActivityForm';

export const ACTIVITY_DIALOG_WIDTH_PX = 920;

interface ActivityFieldsProps {
  form: ActivityForm;
  isReleased: boolean;
}

export function ActivityFields({ form, isReleased }: ActivityFieldsProps) {
  const { t } = useTranslation();
  const { projectId, coordinates } = form.values;
  form.watch('projectId', () => form.setFieldValue('teamId', null));

  return (
    <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl">
      <Stack gap="md">
        <TextInput
          label={t('activities.fields.title')}
          withAsterisk
          data-autofocus
          {...form.getInputProps('title')}
        />
        <ProjectSelect
          label={t('common.project')}
          withAsterisk
          disabled={isReleased}
          {...form.getInputProps('projectId')}
        />
        <Group grow align="flex-start" gap="md">
          <TeamSelect
            label={t('common.team')}
            placeholder={t('activities.noTeam')}
            withAsterisk={isReleased}
            clearable={!isReleased}
            disabled={!projectId}
            projectId={projectId}
            {...form.getInputProps('teamId')}
          />
          <TemplateSelect
            label={t('common.template')}
            placeholder={t('activities.noTemplate')}
            clearable
            {...form.getInputProps('templateId')}
          />
        </Group>
        <Group grow align="flex-start" gap="md">
          <DateField
            label={t('activities.fields.startDate')}
            withAsterisk
            {...form.getInputProps('startDate')}
          />
          <NumberField
            label={t('activities.fields.plannedHours')}
            {...form.getInputProps('plannedHours')}
          />
        </Group>
        <Textarea
          label={t('activities.fields.description')}
          autosize
          minRows={4}
          maxRows={10}
          {...form.getInputProps('description')}
        />
      </Stack>
      <Stack gap="md">
        <TextInput
          label={t('activities.fields.locationName')}
          {...form.getInputProps('locationName')}
        />
        <TextInput
          label={t('activities.fields.coordinates')}
          description={t('activities.coordinatesHint')}
          placeholder="-1.2921, 36.8219"
          dir="ltr"
          autoComplete="off"
          {...form.getInputProps('coordinates')}
        />
        <LocationPicker
          value={parseCoordinates(coordinates)}
          onChange={position =>
            form.setFieldValue('coordinates', formatCoordinates(position))
          }
        />
      </Stack>
    </SimpleGrid>
  );
}
