import { Grid, Paper, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { SectionCard } from '../../../components/SectionCard';
import { useFormatters } from '../../../hooks/useFormatters';
import { ChoiceCounts } from './ChoiceCounts';
import { useLocalizedText } from './useLocalizedText';

type Totals = Schemas['TemplateTotals'];

function NumberTotal({ field }: { field: Totals['numberFields'][number] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const label = useLocalizedText()(field.label);
  return (
    <Paper
      p="md"
      h="100%"
      radius="md"
      bg="var(--color-background)"
      role="group"
      aria-label={label}
    >
      <Text fz="var(--font-size-compact)" fw={500}>
        <bdi>{label}</bdi>
      </Text>
      <Text size="xl" fw={700}>
        {field.value === null
          ? t('reports.results.range', {
              minimum: formatNumber(field.minimum),
              maximum: formatNumber(field.maximum),
            })
          : formatNumber(field.value)}
      </Text>
      <Text c="dimmed" size="xs">
        {t(`reports.results.aggregation.${field.aggregationType}`)}
        {' · '}
        {t('reports.results.answerCount', { count: field.answerCount })}
      </Text>
    </Paper>
  );
}

export function TemplateTotalsCard({ totals }: { totals: Totals }) {
  const { t } = useTranslation();
  const { numberFields, choiceFields } = totals;
  return (
    <SectionCard
      title={totals.name}
      action={
        <Text c="dimmed">
          {t('reports.results.resultCount', { count: totals.resultCount })}
        </Text>
      }
    >
      {numberFields.length + choiceFields.length === 0 ? (
        <Text c="dimmed">{t('reports.results.nothingToTotal')}</Text>
      ) : (
        <Grid gap="md" grow>
          {numberFields.map(field => (
            <Grid.Col key={field.key} span={{ base: 6, md: 3 }}>
              <NumberTotal field={field} />
            </Grid.Col>
          ))}
          {choiceFields.map(field => (
            <Grid.Col key={field.key} span={{ base: 12, md: 6 }}>
              <ChoiceCounts field={field} />
            </Grid.Col>
          ))}
        </Grid>
      )}
    </SectionCard>
  );
}
