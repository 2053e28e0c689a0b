import { Group, Progress, Stack, Text } from '@mantine/core';
import { calculateProgressPercent } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { useFormatters } from '../../hooks/useFormatters';

export function HoursProgress({
  progress,
}: {
  progress: Schemas['ProjectProgress'];
}) {
  const { t } = useTranslation();
  const { formatHours, formatPercent } = useFormatters();
  const { loggedMinutes, plannedHours, unplannedLoggedMinutes } = progress;
  const percent = calculateProgressPercent(loggedMinutes, plannedHours);
  const unplannedHours = formatHours(unplannedLoggedMinutes / 60);

  if (percent === null) {
    return (
      <Text fw={600}>
        {t('projects.hoursLogged', { logged: unplannedHours })}
      </Text>
    );
  }
  const summary = t('projects.hoursOfPlanned', {
    logged: formatHours(loggedMinutes / 60),
    planned: formatHours(plannedHours ?? 0),
  });
  return (
    <Stack gap="sm">
      <Group justify="space-between" align="baseline" gap="sm">
        <Text fw={600}>{summary}</Text>
        <Text fw={700} size="lg">
          {formatPercent(percent)}
        </Text>
      </Group>
      <Progress value={percent} size="md" aria-label={summary} />
      {unplannedLoggedMinutes > 0 && (
        <Text size="xs" c="dimmed">
          {t('projects.unplannedHours', { logged: unplannedHours })}
        </Text>
      )}
    </Stack>
  );
}
