import { Group, Text } from '@mantine/core';
import { mdiCloudAlertOutline } from '@mdi/js';
import { formatCalendarDate } from '@waypost/domain';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { ToneChip } from '../../../components/ToneChip';
import { useFormatters } from '../../../hooks/useFormatters';
import { TimeRows } from './TimeRows';
import classes from './timesheet.module.css';

const WEEKEND_DAY_INDEXES = [0, 6];

function PersonStatus({ person }: { person: Schemas['TimesheetPerson'] }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { lastSyncAt, unsentCount } = person;
  return (
    <Group gap="xs" style={{ rowGap: 0 }}>
      <Text size="xs" c="dimmed">
        {lastSyncAt
          ? t('teams.phones.synced', { time: formatRelativeTime(lastSyncAt) })
          : t('teams.phones.neverSynced')}
      </Text>
      {person.isIncomplete && (
        <ToneChip tone="warning" icon={mdiCloudAlertOutline}>
          {unsentCount > 0
            ? t('teams.phones.unsent', { unsentCount })
            : t('reports.timesheet.incomplete')}
        </ToneChip>
      )}
      {!person.active && (
        <ToneChip tone="neutral">{t('reports.timesheet.deactivated')}</ToneChip>
      )}
    </Group>
  );
}

interface TimesheetTableProps {
  timesheet: Schemas['Timesheet'];
  /** The table still shows the previous month or filter. */
  isStale: boolean;
}

export function TimesheetTable({ timesheet, isStale }: TimesheetTableProps) {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  const { dates, items, totals } = timesheet;
  const formatDate = (date: string, options: Intl.DateTimeFormatOptions) =>
    formatCalendarDate(date, languageTag, options);
  return (
    <div
      className={classes.scroller}
      role="region"
      aria-label={t('reports.tabs.timesheet')}
      tabIndex={0}
    >
      <table className={classes.table} aria-busy={isStale}>
        <colgroup>
          <col />
          {dates.map(date => (
            <col
              key={date}
              className={
                WEEKEND_DAY_INDEXES.includes(dayjs(date).day())
                  ? classes.weekend
                  : undefined
              }
            />
          ))}
        </colgroup>
        <thead>
          <tr>
            <th scope="col" className={classes.name}>
              {t('reports.timesheet.person')}
            </th>
            {dates.map(date => (
              <th
                key={date}
                scope="col"
                aria-label={formatDate(date, { dateStyle: 'full' })}
              >
                <div className={classes.weekday}>
                  {formatDate(date, { weekday: 'narrow' })}
                </div>
                {formatDate(date, { day: 'numeric' })}
              </th>
            ))}
            <th scope="col" className={classes.total}>
              {t('reports.timesheet.total')}
            </th>
          </tr>
        </thead>
        <tbody>
          {items.map(person => (
            <TimeRows key={person.id} name={person.displayName} time={person}>
              <PersonStatus person={person} />
            </TimeRows>
          ))}
        </tbody>
        <tfoot>
          <TimeRows name={t('reports.timesheet.everyone')} time={totals} />
        </tfoot>
      </table>
    </div>
  );
}
