import { Select, type SelectProps } from '@mantine/core';
import { mdiChevronDown } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';

/** A select as a filter: without a visible label, and its placeholder reads as the current value. */
export function getFilterProps(label: string, placeholder: string) {
  return {
    'aria-label': label,
    placeholder,
    clearable: true,
    className: 'filter-select',
    comboboxProps: { width: 'max-content', position: 'bottom-start' },
  } as const;
}

/** Mantine's `Select` with the app's icon and translated labels. */
export function OptionSelect(props: SelectProps) {
  const { t } = useTranslation();
  return (
    <Select
      openOnFocus={false}
      allowDeselect={false}
      checkIconPosition="right"
      rightSection={<Icon path={mdiChevronDown} size="sm" />}
      clearSectionMode={
        props.clearable && props.value ? 'clear' : 'rightSection'
      }
      clearButtonProps={{
        'aria-label': t('common.clear'),
        'aria-hidden': false,
        tabIndex: 0,
      }}
      {...props}
    />
  );
}
