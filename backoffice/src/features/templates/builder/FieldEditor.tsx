import { Group, SimpleGrid, Stack, Switch, TextInput } from '@mantine/core';
import {
  AGGREGATION_TYPES,
  FIELD_TYPES,
  MAX_NOTE_LENGTH,
} from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../components/NumberField';
import { OptionSelect } from '../../../components/OptionSelect';
import { hasLimits, sanitizeFieldKey } from '../serializeDraft';
import { ConditionEditor } from './ConditionEditor';
import { FieldActions } from './FieldActions';
import { OptionsEditor } from './OptionsEditor';
import { getTranslationProps } from './translationProps';
import type { FieldEditorProps } from './useTemplateEditor';

export function FieldEditor(props: FieldEditorProps) {
  const { editor, field, index } = props;
  const { t } = useTranslation();
  const { form } = editor;
  const path = `fields.${index}` as const;
  const isNumber = field.type === 'number';

  return (
    // A card that an error opened stays open when typing clears that error.
    <Stack
      gap="md"
      px="lg"
      pb="md"
      onFocus={() => editor.setOpenFieldId(field.id)}
    >
      <SimpleGrid cols={2} spacing="md">
        <TextInput
          label={t('templates.label')}
          maxLength={MAX_NOTE_LENGTH}
          autoFocus={editor.openFieldId === field.id}
          {...getTranslationProps(editor, `${path}.label`, field.label)}
        />
        <OptionSelect
          label={t('templates.type')}
          data={FIELD_TYPES.map(type => ({
            value: type,
            label: t(`templates.types.${type}`),
          }))}
          {...form.getInputProps(`${path}.type`)}
        />
      </SimpleGrid>
      {field.type === 'choice' && <OptionsEditor {...props} />}
      <SimpleGrid
        cols={isNumber ? { base: 2, lg: 4 } : hasLimits(field) ? 3 : 2}
        spacing="md"
      >
        {hasLimits(field) && (
          <>
            <NumberField
              label={t(
                isNumber ? 'templates.minimum' : 'templates.minimumLength',
              )}
              {...form.getInputProps(`${path}.minimum`)}
            />
            <NumberField
              label={t(
                isNumber ? 'templates.maximum' : 'templates.maximumLength',
              )}
              {...form.getInputProps(`${path}.maximum`)}
            />
          </>
        )}
        {isNumber && (
          <OptionSelect
            label={t('templates.aggregation.label')}
            data={AGGREGATION_TYPES.map(type => ({
              value: type,
              label: t(`templates.aggregation.${type}`),
            }))}
            {...form.getInputProps(`${path}.aggregationType`)}
          />
        )}
        <TextInput
          label={t('templates.key')}
          dir="ltr"
          placeholder={editor.content.fields[index]?.key}
          {...form.getInputProps(`${path}.key`)}
          onChange={({ currentTarget }) =>
            form.setFieldValue(
              `${path}.key`,
              sanitizeFieldKey(currentTarget.value),
            )
          }
        />
      </SimpleGrid>
      <ConditionEditor {...props} />
      <Group justify="space-between">
        <Switch
          label={t('templates.required')}
          {...form.getInputProps(`${path}.required`, { type: 'checkbox' })}
        />
        <FieldActions {...props} />
      </Group>
    </Stack>
  );
}
