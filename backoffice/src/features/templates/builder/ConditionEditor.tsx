import { MultiSelect, SimpleGrid } from '@mantine/core';
import { mdiChevronDown } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { OptionSelect } from '../../../components/OptionSelect';
import type { FieldEditorProps } from './useTemplateEditor';

/** Neither a field key nor a generated id can start with this character. */
const NO_CONDITION = '*';

export function ConditionEditor({ editor, field, index }: FieldEditorProps) {
  const { t } = useTranslation();
  const { form } = editor;
  const path = `fields.${index}` as const;
  const sources = form.values.fields
    .slice(0, index)
    .filter(({ type }) => type === 'choice');
  const source = sources.find(({ id }) => id === field.conditionFieldId);
  const options = (source?.options ?? [])
    .map(({ id, label, value }) => ({
      value: id,
      label: editor.localizeText(label) || value,
    }))
    .filter(({ label }) => label);
  if (sources.length === 0 && field.conditionFieldId === null) {
    return null;
  }

  function setSource(sourceId: string | null) {
    form.setFieldValue(
      `${path}.conditionFieldId`,
      sourceId === NO_CONDITION ? null : sourceId,
    );
    form.setFieldValue(`${path}.conditionOptionIds`, []);
  }

  return (
    <SimpleGrid cols={2} spacing="md">
      <OptionSelect
        label={t('templates.condition.field')}
        data={[
          { value: NO_CONDITION, label: t('templates.condition.none') },
          ...sources.map(choice => ({
            value: choice.id,
            label: editor.getFieldName(choice),
          })),
        ]}
        {...form.getInputProps(`${path}.conditionFieldId`)}
        value={
          field.conditionFieldId === null ? NO_CONDITION : (source?.id ?? null)
        }
        onChange={setSource}
        styles={{ input: { unicodeBidi: 'plaintext' } }}
      />
      {source && (
        <MultiSelect
          label={t('templates.condition.options')}
          data={options}
          rightSection={<Icon path={mdiChevronDown} size="sm" />}
          {...form.getInputProps(`${path}.conditionOptionIds`)}
          value={field.conditionOptionIds.filter(id =>
            options.some(option => option.value === id),
          )}
        />
      )}
    </SimpleGrid>
  );
}
