import { useSortable } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import { ActionIcon, Group, Paper, Text, UnstyledButton } from '@mantine/core';
import {
  mdiAsterisk,
  mdiChevronDown,
  mdiChevronUp,
  mdiDragVertical,
  mdiSourceBranch,
  mdiTranslate,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { ToneChip } from '../../../components/ToneChip';
import { FIELD_TYPE_ICONS } from '../fieldTypeIcons';
import { countMissingTranslations, listFieldTexts } from '../templateDraft';
import classes from './builder.module.css';
import { FieldEditor } from './FieldEditor';
import type { FieldEditorProps } from './useTemplateEditor';

export function FieldCard(props: FieldEditorProps) {
  const { editor, field, index } = props;
  const { t } = useTranslation();
  const sortable = useSortable({
    id: field.id,
    attributes: { roleDescription: t('templates.reorder.role') },
  });
  const name = editor.getFieldName(field);
  const hasError = Object.keys(editor.form.errors).some(path =>
    path.startsWith(`fields.${index}.`),
  );
  const isOpen = editor.openFieldId === field.id || hasError;

  return (
    <Paper
      ref={sortable.setNodeRef}
      withBorder
      role="group"
      aria-label={name}
      className={classes.card}
      mod={{ open: isOpen, dragging: sortable.isDragging }}
      style={{
        transform: CSS.Translate.toString(sortable.transform),
        transition: sortable.transition,
      }}
    >
      <Group gap="xs" ps="xs" wrap="nowrap">
        <ActionIcon
          ref={sortable.setActivatorNodeRef}
          className={classes.handle}
          aria-label={t('templates.reorder.handle', { name })}
          {...sortable.attributes}
          {...sortable.listeners}
        >
          <Icon path={mdiDragVertical} />
        </ActionIcon>
        <UnstyledButton
          className={classes.summary}
          aria-expanded={isOpen}
          onClick={() => editor.setOpenFieldId(isOpen ? null : field.id)}
        >
          <span className={classes.typeIcon}>
            <Icon path={FIELD_TYPE_ICONS[field.type]} />
          </span>
          <Text span fw={600} flex={1} truncate>
            <bdi>{name}</bdi>
          </Text>
          {countMissingTranslations(listFieldTexts(field), editor.locale) >
            0 && (
            <ToneChip tone="warning" icon={mdiTranslate}>
              {t('templates.notTranslated')}
            </ToneChip>
          )}
          {field.conditionFieldId && (
            <ToneChip tone="neutral" icon={mdiSourceBranch}>
              {t('templates.conditional')}
            </ToneChip>
          )}
          {field.required && (
            <ToneChip tone="neutral" icon={mdiAsterisk}>
              {t('templates.required')}
            </ToneChip>
          )}
          <Text span c="dimmed" miw="7ch">
            {t(`templates.types.${field.type}`)}
          </Text>
          <Icon path={isOpen ? mdiChevronUp : mdiChevronDown} />
        </UnstyledButton>
      </Group>
      {isOpen && <FieldEditor {...props} />}
    </Paper>
  );
}
