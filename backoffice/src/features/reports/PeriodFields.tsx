import { Group } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/DateField';
import { OptionSelect } from '../../components/OptionSelect';
import {
  isPeriodOrdered,
  listPeriodPresets,
  parsePeriod,
  type Period,
} from './periods';

const CUSTOM = 'custom';

interface PeriodFieldsProps {
  value: Period;
  onChange: (period: Period) => void;
}

/** A preset, or two dates. The parent lays out the select and the group of dates. */
export function PeriodFields({ value, onChange }: PeriodFieldsProps) {
  const { t } = useTranslation();
  const presets = listPeriodPresets();
  const presetName = presets.find(
    ([, { from, to }]) => from === value.from && to === value.to,
  )?.[0];
  const [isCustomChosen, setIsCustomChosen] = useState(!presetName);
  const isCustom = isCustomChosen || !presetName;

  function handleSelect(name: string | null) {
    setIsCustomChosen(name === CUSTOM);
    const period = presets.find(preset => preset[0] === name)?.[1];
    if (period) {
      onChange(parsePeriod(period));
    }
  }

  return (
    <>
      <OptionSelect
        label={t('reports.period.label')}
        comboboxProps={{ withinPortal: false }}
        maxDropdownHeight="none"
        data={([...presets.map(([name]) => name), CUSTOM] as const).map(
          name => ({
            value: name,
            label: t(`reports.period.${name}`),
          }),
        )}
        value={isCustom ? CUSTOM : presetName}
        onChange={handleSelect}
      />
      {isCustom && (
        <Group gap="sm" align="flex-start" wrap="nowrap">
          {(['from', 'to'] as const).map(end => (
            <DateField
              key={end}
              flex={1}
              label={t(`reports.period.${end}`)}
              defaultValue={value[end]}
              error={
                end === 'to' &&
                !isPeriodOrdered(value) &&
                t('reports.period.reversed')
              }
              onChange={event =>
                onChange(
                  parsePeriod({ ...value, [end]: event.currentTarget.value }),
                )
              }
            />
          ))}
        </Group>
      )}
    </>
  );
}
