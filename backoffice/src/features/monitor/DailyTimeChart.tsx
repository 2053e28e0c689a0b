import '@mantine/charts/styles.layer.css';
import { BarChart } from '@mantine/charts';
import { useDirection } from '@mantine/core';
import { spacing } from '@waypost/design-tokens';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

interface DailyTimeChartProps {
  days: { date: string; minutes: number }[];
}

export function DailyTimeChart({ days }: DailyTimeChartProps) {
  const { t } = useTranslation();
  const { formatHours, formatNumber, formatDayAndMonth } = useFormatters();
  const isRightToLeft = useDirection().dir === 'rtl';
  const data = days.map(({ date, minutes }) => ({
    day: formatDayAndMonth(date),
    hours: minutes / 60,
  }));
  return (
    <BarChart
      h="100%"
      px="xs"
      dir="ltr"
      data={data}
      dataKey="day"
      series={[
        {
          name: 'hours',
          label: t('monitor.summary.hoursLogged'),
          color: 'var(--tone-info-accent)',
        },
      ]}
      valueFormatter={formatHours}
      tickLine="none"
      gridAxis="none"
      textColor="var(--color-textMuted)"
      barProps={{ radius: [spacing.xs, spacing.xs, 0, 0] }}
      barChartProps={{ title: t('monitor.chart.title'), barCategoryGap: '12%' }}
      xAxisProps={{
        // The chart's geometry needs `dir="ltr"`, so each date is isolated to keep its own direction.
        tickFormatter: day => `\u2068${day}\u2069`,
        minTickGap: spacing.xxxl,
        reversed: isRightToLeft,
      }}
      yAxisProps={{
        width: 'auto',
        tickCount: 3,
        tickFormatter: formatNumber,
        orientation: isRightToLeft ? 'right' : 'left',
      }}
    />
  );
}
