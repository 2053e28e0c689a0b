import {
  ActionIcon,
  Button,
  Group,
  Input,
  Stack,
  TextInput,
} from '@mantine/core';
import { mdiClose, mdiPlus } from '@mdi/js';
import { MAX_NAME_LENGTH } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { createOptionDraft } from '../templateDraft';
import { getTranslationProps } from './translationProps';
import type { FieldEditorProps } from './useTemplateEditor';

export function OptionsEditor({ editor, field, index }: FieldEditorProps) {
  const { t } = useTranslation();
  const [addedOptionId, setAddedOptionId] = useState<string>();
  const { form } = editor;
  const path = `fields.${index}.options` as const;

  function addOption(optionIndex?: number) {
    const option = createOptionDraft();
    form.insertListItem(path, option, optionIndex);
    setAddedOptionId(option.id);
  }

  return (
    <Stack
      gap="sm"
      role="group"
      aria-label={t('templates.options')}
      data-path={path}
      tabIndex={-1}
      onChange={() => form.clearFieldError(path)}
    >
      <Input.Label
        labelElement="div"
        mb={0}
        className="mantine-InputWrapper-label"
      >
        {t('templates.options')}
      </Input.Label>
      {field.options.map((option, optionIndex) => (
        <Group key={option.id} gap="xs" wrap="nowrap">
          <TextInput
            aria-label={t('templates.option', { position: optionIndex + 1 })}
            flex={1}
            maxLength={MAX_NAME_LENGTH}
            autoFocus={option.id === addedOptionId}
            {...getTranslationProps(
              editor,
              `${path}.${optionIndex}.label`,
              option.label,
            )}
            onKeyDown={event => {
              if (event.key === 'Enter') {
                event.preventDefault();
                addOption(optionIndex + 1);
              }
            }}
          />
          <ActionIcon
            aria-label={t('templates.removeOption', {
              position: optionIndex + 1,
            })}
            onClick={() => form.removeListItem(path, optionIndex)}
          >
            <Icon path={mdiClose} />
          </ActionIcon>
        </Group>
      ))}
      {form.errors[path] && (
        <Input.Error role="alert">{form.errors[path]}</Input.Error>
      )}
      <Group>
        <Button
          size="xs"
          variant="light"
          leftSection={<Icon path={mdiPlus} size="sm" />}
          onClick={() => addOption()}
        >
          {t('templates.addOption')}
        </Button>
      </Group>
    </Stack>
  );
}
