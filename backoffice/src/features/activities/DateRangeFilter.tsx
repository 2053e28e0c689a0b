import { Button, Group, Input, Popover, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiChevronDown } from '@mdi/js';
import { addDays, getLocalDate } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/DateField';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../hooks/useFormatters';
import { getWeekRange, WEEK_DAY_COUNT } from '../projects/weeks';

interface DateRange {
  startDateFrom?: string;
  startDateTo?: string;
}

interface DateRangeFilterProps {
  value: DateRange;
  onChange: (changes: DateRange) => void;
}

function listPresets() {
  const today = getLocalDate(new Date());
  return [
    { name: 'any', range: { startDateFrom: '', startDateTo: '' } },
    { name: 'today', range: { startDateFrom: today, startDateTo: today } },
    { name: 'thisWeek', range: getWeekRange(today) },
    { name: 'nextWeek', range: getWeekRange(addDays(today, WEEK_DAY_COUNT)) },
  ] as const;
}

export function DateRangeFilter({ value, onChange }: DateRangeFilterProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, { toggle, close }] = useDisclosure();
  const from = value.startDateFrom && formatDate(value.startDateFrom);
  const to = value.startDateTo && formatDate(value.startDateTo);

  function getLabel() {
    if (from && to) {
      return from === to ? from : `${from} – ${to}`;
    }
    if (from) {
      return t('activities.dates.fromDate', { date: from });
    }
    return to
      ? t('activities.dates.untilDate', { date: to })
      : t('activities.dates.any');
  }

  return (
    <Popover
      opened={isOpen}
      onDismiss={close}
      position="bottom-start"
      radius="lg"
      trapFocus
      returnFocus
    >
      <Popover.Target>
        <Input
          component="button"
          type="button"
          pointer
          rightSection={<Icon path={mdiChevronDown} size="sm" />}
          onClick={toggle}
        >
          {getLabel()}
        </Input>
      </Popover.Target>
      <Popover.Dropdown p="lg">
        <Stack gap="md">
          <Group gap="sm">
            {listPresets().map(({ name, range }) => (
              <Button
                key={name}
                variant="default"
                size="xs"
                onClick={() => {
                  onChange(range);
                  close();
                }}
              >
                {t(`activities.dates.${name}`)}
              </Button>
            ))}
          </Group>
          <Group gap="sm" grow>
            <DateField
              label={t('activities.dates.from')}
              defaultValue={value.startDateFrom}
              onChange={event =>
                onChange({ startDateFrom: event.currentTarget.value })
              }
            />
            <DateField
              label={t('activities.dates.until')}
              defaultValue={value.startDateTo}
              onChange={event =>
                onChange({ startDateTo: event.currentTarget.value })
              }
            />
          </Group>
        </Stack>
      </Popover.Dropdown>
    </Popover>
  );
}
