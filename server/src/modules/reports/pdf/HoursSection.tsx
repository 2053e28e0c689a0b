import { View } from '@react-pdf/renderer';
import type { ProjectReport } from '../projectReportService';
import { Label, Row, Section } from './primitives';
import { useReportTools } from './reportContext';
import { Table } from './Table';
import { accents, RULE, spacing } from './theme';
import { listTimeBuckets } from './timeBuckets';

const CHART_HEIGHT = 60;
const MAX_BAR_WIDTH = 36;
/** Longer numbers would overlap above the bars. */
const MIN_ROUNDED_HOURS = 1000;
const LABEL_LINE_HEIGHT = 1.2;
const LABEL_LINES = {
  day: [{ day: 'numeric' }, { month: 'short' }],
  week: [{ day: 'numeric' }, { month: 'short' }],
  month: [{ month: 'short' }, { year: 'numeric' }],
  year: [{ year: 'numeric' }],
} as const;

function HoursChart({ unit, buckets }: ReturnType<typeof listTimeBuckets>) {
  const { formatDate, formatNumber } = useReportTools();
  const maxMinutes = Math.max(...buckets.map(({ minutes }) => minutes));
  const fractionDigitCount = maxMinutes / 60 < MIN_ROUNDED_HOURS ? 1 : 0;
  return (
    <View style={{ marginBottom: spacing.md }}>
      <Row
        style={{ gap: spacing.xs, alignItems: 'flex-end', borderBottom: RULE }}
      >
        {buckets.map(({ startDate, minutes }) => (
          <View key={startDate} style={{ flex: 1, alignItems: 'center' }}>
            <Label variant="caption">
              {formatNumber(minutes / 60, fractionDigitCount)}
            </Label>
            <View
              style={{
                width: '80%',
                maxWidth: MAX_BAR_WIDTH,
                height: (CHART_HEIGHT * minutes) / maxMinutes,
                backgroundColor: accents.info.accent,
              }}
            />
          </View>
        ))}
      </Row>
      <Row style={{ gap: spacing.xs, marginTop: spacing.xs }}>
        {buckets.map(({ startDate }) => (
          <View key={startDate} style={{ flex: 1 }}>
            {LABEL_LINES[unit].map((format, index) => (
              <Label
                key={index}
                variant="caption"
                align="center"
                style={{ lineHeight: LABEL_LINE_HEIGHT }}
              >
                {formatDate(startDate, format)}
              </Label>
            ))}
          </View>
        ))}
      </Row>
    </View>
  );
}

export function HoursSection({ time }: Pick<ProjectReport, 'time'>) {
  const { t, formatHours, formatNumber } = useReportTools();
  const title = t('report.hoursWorked');
  if (time.days.length === 0) {
    return (
      <Section title={title} lead={<Label>{t('report.noHours')}</Label>} />
    );
  }
  const chart = listTimeBuckets(time.days);
  const rows = [
    ...time.teams,
    ...(time.teams.length > 1
      ? [{ ...time.total, teamName: t('timesheet.total') }]
      : []),
  ];
  return (
    <Section
      title={title}
      note={t(`report.hoursPer.${chart.unit}`)}
      lead={<HoursChart {...chart} />}
    >
      <Table
        header={{
          label: t('columns.team'),
          values: [
            t('report.people'),
            t('datasets.activities'),
            t('columns.hours'),
          ],
        }}
        rows={rows.map(row => ({
          label: row.teamName,
          values: [
            formatNumber(row.personCount),
            formatNumber(row.activityCount),
            formatHours(row.minutes),
          ],
        }))}
      />
    </Section>
  );
}
