import { UnstyledButton } from '@mantine/core';
import { statusTones } from '@waypost/design-tokens';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { useFormatters } from '../../../hooks/useFormatters';
import { STACKED_STATUSES, sumStatusCounts } from '../statusCounts';
import classes from './overview.module.css';

/** Leaves room for the count above the tallest bar. */
const MAX_BAR_HEIGHT_PERCENT = 82;

interface WeekChartProps {
  weeks: Schemas['ProjectOverview']['weeks'];
  selectedDate: string;
  onSelect: (startDate: string) => void;
}

export function WeekChart({ weeks, selectedDate, onSelect }: WeekChartProps) {
  const { t } = useTranslation();
  const { formatDate, formatDayAndMonth, formatNumber } = useFormatters();
  const selectedRef = useRef<HTMLButtonElement>(null);
  const maxCount = Math.max(
    ...weeks.map(({ statusCounts }) => sumStatusCounts(statusCounts)),
  );

  useEffect(() => {
    selectedRef.current?.scrollIntoView({ block: 'nearest', inline: 'center' });
  }, []);

  return (
    <div className={classes.weeks}>
      {weeks.map(({ startDate, statusCounts }) => {
        const count = sumStatusCounts(statusCounts);
        const isSelected = startDate === selectedDate;
        return (
          <UnstyledButton
            key={startDate}
            ref={isSelected ? selectedRef : undefined}
            className={classes.week}
            aria-pressed={isSelected}
            aria-label={t('projects.weekSummary', {
              date: formatDate(startDate),
              activityCount: count,
            })}
            onClick={() => onSelect(startDate)}
          >
            <span className={classes.plot}>
              {formatNumber(count)}
              <span
                className={classes.bar}
                style={{
                  height: `${(count / maxCount) * MAX_BAR_HEIGHT_PERCENT}%`,
                }}
              >
                {STACKED_STATUSES.map(status => (
                  <span
                    key={status}
                    style={{
                      flexGrow: statusCounts[status],
                      background: `var(--tone-${statusTones[status]}-accent)`,
                    }}
                  />
                ))}
              </span>
            </span>
            {formatDayAndMonth(startDate)}
          </UnstyledButton>
        );
      })}
    </div>
  );
}
