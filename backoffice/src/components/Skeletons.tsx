import {
  Group,
  Paper,
  SimpleGrid,
  Skeleton,
  Stack,
  type SimpleGridProps,
} from '@mantine/core';
import { spacing } from '@waypost/design-tokens';
import { useTranslation } from 'react-i18next';

const CELL_WEIGHTS = [3, 2, 2, 1, 1];

export function RowsSkeleton({ rowCount = 8 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xxl" p="lg" role="status" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Group key={rowIndex} gap="xl" wrap="nowrap">
          {CELL_WEIGHTS.map((weight, cellIndex) => (
            <Skeleton key={cellIndex} h={spacing.lg} flex={weight} />
          ))}
        </Group>
      ))}
    </Stack>
  );
}

interface CardsSkeletonProps {
  cardCount: number;
  cols: SimpleGridProps['cols'];
}

export function CardsSkeleton({ cardCount, cols }: CardsSkeletonProps) {
  const { t } = useTranslation();
  return (
    <SimpleGrid
      cols={cols}
      spacing="lg"
      role="status"
      aria-label={t('common.loading')}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Paper key={index} withBorder p="lg">
          <Stack gap="md">
            <Skeleton h={spacing.md} w="40%" />
            <Skeleton h={spacing.xl} w="65%" />
            <Skeleton h={spacing.md} />
          </Stack>
        </Paper>
      ))}
    </SimpleGrid>
  );
}
