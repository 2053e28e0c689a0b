import { calculateProgressPercent } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ProjectProgress } from '../../../repositories/progressRepository';
import { createStyleHook } from '../../../theme/createStyleHook';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { ProgressRing } from './ProgressRing';
import { StatusBreakdown } from './StatusBreakdown';

interface ProjectCardProps {
  project: ProjectProgress;
}

export function ProjectCard({ project }: ProjectCardProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  const { loggedMinutes, unplannedMinutes, plannedHours } = project;
  const percent = calculateProgressPercent(loggedMinutes, plannedHours);
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        {percent !== null && <ProgressRing percent={percent} />}
        <View style={styles.texts}>
          <Text size="lg" weight="semibold">
            {project.name}
          </Text>
          <Text color="textMuted">
            {percent === null
              ? t('activities.timeline.time_entry', {
                  duration: formatDuration(unplannedMinutes),
                })
              : t('progress.loggedOfPlanned', {
                  logged: formatDuration(loggedMinutes),
                  planned: formatDuration(Math.round(plannedHours * 60)),
                })}
          </Text>
          {percent !== null && unplannedMinutes > 0 && (
            <Text size="sm" color="textMuted">
              {t('progress.unplanned', {
                duration: formatDuration(unplannedMinutes),
              })}
            </Text>
          )}
        </View>
      </View>
      <StatusBreakdown statusCounts={project.statusCounts} />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { marginTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
}));
