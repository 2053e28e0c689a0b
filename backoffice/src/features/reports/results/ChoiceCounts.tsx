import {
  Box,
  ColorSwatch,
  Group,
  Paper,
  Skeleton,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import { spacing } from '@waypost/design-tokens';
import { lazy, Suspense } from 'react';
import type { Schemas } from '../../../api/client';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLocalizedText } from './useLocalizedText';

const ChoiceChart = lazy(async () => ({
  default: (await import('./ChoiceChart')).ChoiceChart,
}));

const CHART_SIZE = 2 * spacing.xxxl;
const SERIES_COLORS = ['accent', 'text'].flatMap(shade =>
  ['info', 'warning', 'review', 'neutral', 'success', 'error'].map(
    tone => `var(--tone-${tone}-${shade})`,
  ),
);

export function ChoiceCounts({
  field,
}: {
  field: Schemas['TemplateTotals']['choiceFields'][number];
}) {
  const { formatNumber, languageTag } = useFormatters();
  const localizeText = useLocalizedText();
  const slices = field.options.map(({ option, label, count }, index) => ({
    name: localizeText(label) || option,
    value: count,
    color: SERIES_COLORS[index % SERIES_COLORS.length] ?? '',
  }));
  return (
    <Paper p="md" h="100%" radius="md" bg="var(--color-background)">
      <Title order={3} mb="sm" fz="var(--font-size-compact)" fw={500}>
        <bdi>{localizeText(field.label)}</bdi>
      </Title>
      <Group gap="xl" wrap="nowrap">
        <Box flex="none">
          <Suspense fallback={<Skeleton circle height={CHART_SIZE} />}>
            <ChoiceChart
              size={CHART_SIZE}
              slices={slices.filter(({ value }) => value > 0)}
            />
          </Suspense>
        </Box>
        <Stack component="ul" gap="xs" flex={1} miw={0} maw="52ch" m={0} p={0}>
          {slices.map(({ name, value, color }, index) => (
            <Group key={index} component="li" gap="sm" wrap="nowrap">
              <ColorSwatch color={color} size={spacing.md} withShadow={false} />
              <Text flex={1} style={{ overflowWrap: 'anywhere' }}>
                <bdi>{name}</bdi>
              </Text>
              <Text fw={600}>{formatNumber(value)}</Text>
              <Text c="dimmed" miw="5ch" ta="end">
                {(value / field.answerCount).toLocaleString(languageTag, {
                  style: 'percent',
                })}
              </Text>
            </Group>
          ))}
        </Stack>
      </Group>
    </Paper>
  );
}
