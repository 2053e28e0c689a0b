import { ActionIcon, Box, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiChevronDown, mdiChevronRight } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { Icon } from '../../../components/Icon';
import classes from './timesheet.module.css';

type Time = Schemas['Timesheet']['totals'];

/** `H:MM` is exact, where decimal hours would be rounded. */
function formatMinutes(minutes: number) {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

function TimeCells({ time }: { time: Omit<Time, 'projects'> }) {
  const { t } = useTranslation();
  return (
    <>
      {time.dailyMinutes.map((minutes, index) => (
        <td key={index}>{minutes > 0 && formatMinutes(minutes)}</td>
      ))}
      <td className={classes.total}>
        {formatMinutes(time.totalMinutes)}
        {time.enteredMinutes > 0 && (
          <Text size="xs" c="dimmed">
            {t('reports.timesheet.entered', {
              time: formatMinutes(time.enteredMinutes),
            })}
          </Text>
        )}
      </td>
    </>
  );
}

interface TimeRowsProps {
  name: string;
  time: Time;
  /** Shown under the name. */
  children?: ReactNode;
}

/** A row of days, which expands to a row per project. */
export function TimeRows({ name, time, children }: TimeRowsProps) {
  const { t } = useTranslation();
  const [isExpanded, { toggle }] = useDisclosure();
  return (
    <>
      <tr>
        <th scope="row" className={classes.name}>
          <Group gap="xs" wrap="nowrap">
            <ActionIcon
              size="md"
              aria-label={t('reports.timesheet.projectsOf', { name })}
              aria-expanded={isExpanded}
              style={{
                visibility: time.projects.length > 0 ? undefined : 'hidden',
              }}
              onClick={toggle}
            >
              <Icon
                path={isExpanded ? mdiChevronDown : mdiChevronRight}
                isDirectional
              />
            </ActionIcon>
            <Box miw={0}>
              <Text fw={600}>
                <bdi>{name}</bdi>
              </Text>
              {children}
            </Box>
          </Group>
        </th>
        <TimeCells time={time} />
      </tr>
      {isExpanded &&
        time.projects.map(project => (
          <tr key={project.id} className={classes.projectRow}>
            <th scope="row" className={classes.name}>
              <bdi>{project.name}</bdi>
            </th>
            <TimeCells time={project} />
          </tr>
        ))}
    </>
  );
}
