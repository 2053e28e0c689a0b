import { ActionIcon, Group, Title } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { formatCalendarDate } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { useFormatters } from '../../../hooks/useFormatters';
import { addMonths } from '../periods';

interface MonthStepperProps {
  month: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, onChange }: MonthStepperProps) {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  return (
    <Group gap="xs" wrap="nowrap">
      <ActionIcon
        aria-label={t('reports.timesheet.previousMonth')}
        onClick={() => onChange(addMonths(month, -1))}
      >
        <Icon path={mdiChevronLeft} isDirectional />
      </ActionIcon>
      <Title order={2} miw="14ch" ta="center" aria-live="polite">
        {formatCalendarDate(`${month}-01`, languageTag, {
          month: 'long',
          year: 'numeric',
        })}
      </Title>
      <ActionIcon
        aria-label={t('reports.timesheet.nextMonth')}
        onClick={() => onChange(addMonths(month, 1))}
      >
        <Icon path={mdiChevronRight} isDirectional />
      </ActionIcon>
    </Group>
  );
}
