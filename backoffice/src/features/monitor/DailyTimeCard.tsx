import {
  Box,
  Center,
  Group,
  Paper,
  Skeleton,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { OptionSelect } from '../../components/OptionSelect';
import { useFormatters } from '../../hooks/useFormatters';
import { CardError } from './CardError';
import classes from './monitor.module.css';
import { PERIOD_DAY_COUNTS, type MonitorFilters } from './useMonitorFilters';

const DailyTimeChart = lazy(async () => ({
  default: (await import('./DailyTimeChart')).DailyTimeChart,
}));

export function DailyTimeCard({ monitor }: { monitor: MonitorFilters }) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const { dayCount, from, to } = monitor.period;
  const query = api.useQuery(
    'get',
    '/admin/monitor/daily-time',
    { params: { query: { ...monitor.scope, from, to } } },
    { placeholderData: keepPreviousData },
  );
  const days = query.data?.days;
  const totalMinutes = days?.reduce((sum, day) => sum + day.minutes, 0) ?? 0;

  function renderChart() {
    const skeleton = <Skeleton h="100%" />;
    if (!days) {
      return query.isError ? <CardError onRetry={query.refetch} /> : skeleton;
    }
    return totalMinutes === 0 ? (
      <Center h="100%">
        <Text c="dimmed">{t('monitor.chart.empty')}</Text>
      </Center>
    ) : (
      <Suspense fallback={skeleton}>
        <DailyTimeChart days={days} />
      </Suspense>
    );
  }

  return (
    <Paper withBorder px="lg" py="md" className={classes.overviewCard}>
      <Stack h="100%" gap="sm">
        <Group gap="sm" wrap="nowrap">
          <Title order={2} size="h3">
            {t('monitor.chart.title')}
          </Title>
          <Text c="dimmed" flex={1}>
            {totalMinutes > 0 &&
              t('monitor.chart.total', {
                total: formatHours(totalMinutes / 60),
              })}
          </Text>
          <OptionSelect
            aria-label={t('monitor.chart.period')}
            size="xs"
            w="20ch"
            data={PERIOD_DAY_COUNTS.map(count => ({
              value: String(count),
              label: t('monitor.chart.lastDays', { count }),
            }))}
            value={String(dayCount)}
            onChange={monitor.setPeriodDayCount}
          />
        </Group>
        <Box flex={1} mih={0}>
          {renderChart()}
        </Box>
      </Stack>
    </Paper>
  );
}
