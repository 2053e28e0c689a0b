import { ActionIcon, Group } from '@mantine/core';
import {
  mdiArrowDown,
  mdiArrowUp,
  mdiContentCopy,
  mdiTrashCanOutline,
} from '@mdi/js';
import { MAX_TEMPLATE_FIELD_COUNT } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { copyFieldDraft } from '../templateDraft';
import type { FieldEditorProps } from './useTemplateEditor';

export function FieldActions({ editor, field, index }: FieldEditorProps) {
  const { t } = useTranslation();
  const { form } = editor;
  const fieldCount = form.values.fields.length;
  const moveField = (to: number) =>
    form.reorderListItem('fields', { from: index, to });
  const actions = [
    {
      label: t('templates.reorder.up'),
      icon: mdiArrowUp,
      disabled: index === 0,
      onClick: () => moveField(index - 1),
    },
    {
      label: t('templates.reorder.down'),
      icon: mdiArrowDown,
      disabled: index === fieldCount - 1,
      onClick: () => moveField(index + 1),
    },
    {
      label: t('templates.duplicateField'),
      icon: mdiContentCopy,
      disabled: fieldCount >= MAX_TEMPLATE_FIELD_COUNT,
      onClick: () => editor.insertField(copyFieldDraft(field), index + 1),
    },
    {
      label: t('templates.deleteField'),
      icon: mdiTrashCanOutline,
      onClick: () => form.removeListItem('fields', index),
    },
  ];
  return (
    <Group gap="xs">
      {actions.map(({ label, icon, ...buttonProps }) => (
        <ActionIcon
          key={label}
          aria-label={label}
          title={label}
          bg="transparent"
          {...buttonProps}
        >
          <Icon path={icon} />
        </ActionIcon>
      ))}
    </Group>
  );
}
