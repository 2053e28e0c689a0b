import { Button, Group, Text } from '@mantine/core';
import { FIELD_TYPES, MAX_TEMPLATE_FIELD_COUNT } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { FIELD_TYPE_ICONS } from '../fieldTypeIcons';
import { createFieldDraft } from '../templateDraft';
import type { TemplateEditor } from './useTemplateEditor';

export function AddFieldButtons({ editor }: { editor: TemplateEditor }) {
  const { t } = useTranslation();
  if (editor.form.values.fields.length >= MAX_TEMPLATE_FIELD_COUNT) {
    return (
      <Text c="dimmed">
        {t('templates.fieldLimit', { limit: MAX_TEMPLATE_FIELD_COUNT })}
      </Text>
    );
  }
  return (
    <Group gap="sm" role="group" aria-label={t('templates.addField')}>
      <Text c="dimmed" aria-hidden>
        {t('templates.addField')}
      </Text>
      {FIELD_TYPES.map(type => (
        <Button
          key={type}
          size="xs"
          variant="default"
          leftSection={<Icon path={FIELD_TYPE_ICONS[type]} size="sm" />}
          onClick={() => editor.insertField(createFieldDraft(type))}
        >
          {t(`templates.types.${type}`)}
        </Button>
      ))}
    </Group>
  );
}
