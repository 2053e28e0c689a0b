import { View } from '@react-pdf/renderer';
import { sumBy } from '../collections';
import type { ProjectReport } from '../projectReportService';
import { Label, Row } from './primitives';
import { useReportTools } from './reportContext';
import { palette, radii, spacing } from './theme';

export function ReportHeader({ report }: { report: ProjectReport }) {
  const { t, formatDate, formatHours, formatNumber } = useReportTools();
  const { total } = report.time;
  const figures = [
    [t('report.hoursWorked'), formatHours(total.minutes)],
    [t('report.peopleInField'), formatNumber(total.personCount)],
    [t('report.activitiesCompleted'), formatNumber(report.completedCount)],
    [
      t('report.resultsSubmitted'),
      formatNumber(sumBy(report.results, ({ resultCount }) => resultCount)),
    ],
  ] as const;
  return (
    <View>
      <Row style={{ marginBottom: spacing.xl }}>
        <Label variant="subheading" style={{ flex: 1 }}>
          {report.organisationName}
        </Label>
        <Label variant="caption" align="end">
          {t('report.preparedOn', { date: formatDate(report.today) })}
        </Label>
      </Row>
      <Label variant="subheading" style={{ color: palette.primary }}>
        {t('report.title')}
      </Label>
      <Label variant="title">{report.project.name}</Label>
      <Label
        variant="subheading"
        style={{ fontWeight: 400, color: palette.textSecondary }}
      >
        {t('report.period', {
          from: formatDate(report.from),
          to: formatDate(report.to),
        })}
      </Label>
      <Row style={{ gap: spacing.sm, marginTop: spacing.lg }}>
        {figures.map(([label, value]) => (
          <View
            key={label}
            style={{
              flex: 1,
              padding: spacing.md,
              borderRadius: radii.control,
              backgroundColor: palette.primaryContainer,
            }}
          >
            <Label variant="figure">{value}</Label>
            <Label variant="caption" style={{ color: palette.textSecondary }}>
              {label}
            </Label>
          </View>
        ))}
      </Row>
    </View>
  );
}
