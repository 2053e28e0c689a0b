import { View } from '@react-pdf/renderer';
import { statusTones } from '@waypost/design-tokens';
import { ACTIVITY_STATUSES, calculateProgressPercent } from '@waypost/domain';
import { sumBy } from '../collections';
import type { ProjectReport } from '../projectReportService';
import { Label, ProgressBar, Row, Section } from './primitives';
import { useReportTools } from './reportContext';
import { accents, BAR_HEIGHT, spacing } from './theme';

interface MeterProps {
  label: string;
  part: string;
  total: string;
  percent: number;
  color?: string;
}

function Meter({ label, part, total, percent, color }: MeterProps) {
  const { t, formatPercent } = useReportTools();
  return (
    <View style={{ flex: 1, gap: spacing.xs }}>
      <Row>
        <Label style={{ flex: 1 }}>{label}</Label>
        <Label variant="strong">{formatPercent(Math.floor(percent))}</Label>
      </Row>
      <ProgressBar percent={percent} color={color} />
      <Label variant="caption">
        {t('report.partOfTotal', { part, total })}
      </Label>
    </View>
  );
}

function ProgressDetails({ progress }: Pick<ProjectReport, 'progress'>) {
  const { t, formatHours, formatNumber } = useReportTools();
  const { statusCounts, plannedHours, loggedMinutes } = progress;
  const activityCount = sumBy(Object.values(statusCounts), count => count);
  if (activityCount === 0) {
    return <Label>{t('report.noActivities')}</Label>;
  }
  return (
    <View style={{ gap: spacing.sm }}>
      <Row style={{ gap: spacing.xl }}>
        <Meter
          label={t('report.activitiesCompleted')}
          part={formatNumber(statusCounts.completed)}
          total={formatNumber(activityCount)}
          percent={(100 * statusCounts.completed) / activityCount}
          color={accents.success.accent}
        />
        {plannedHours !== null && (
          <Meter
            label={t('report.plannedHoursWorked')}
            part={formatHours(loggedMinutes)}
            total={formatHours(plannedHours * 60)}
            percent={calculateProgressPercent(loggedMinutes, plannedHours) ?? 0}
          />
        )}
      </Row>
      <Row style={{ flexWrap: 'wrap', columnGap: spacing.lg }}>
        {ACTIVITY_STATUSES.toReversed()
          .filter(status => statusCounts[status] > 0)
          .map(status => (
            <Row key={status} style={{ gap: spacing.xs, alignItems: 'center' }}>
              <View
                style={{
                  width: BAR_HEIGHT,
                  height: BAR_HEIGHT,
                  borderRadius: BAR_HEIGHT / 2,
                  backgroundColor: accents[statusTones[status]].accent,
                }}
              />
              <Label>{t(`report.stage.${status}`)}</Label>
              <Label variant="strong">
                {formatNumber(statusCounts[status])}
              </Label>
            </Row>
          ))}
      </Row>
      {progress.unplannedLoggedMinutes > 0 && (
        <Label variant="caption">
          {t('report.unplannedHours', {
            hours: formatHours(progress.unplannedLoggedMinutes),
          })}
        </Label>
      )}
    </View>
  );
}

export function ProgressSection({ report }: { report: ProjectReport }) {
  const { t, formatDate } = useReportTools();
  return (
    <Section
      title={t('report.progress')}
      note={t('report.progressNote', { date: formatDate(report.today) })}
      lead={<ProgressDetails progress={report.progress} />}
    />
  );
}
