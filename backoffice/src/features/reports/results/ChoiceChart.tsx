import '@mantine/charts/styles.layer.css';
import { DonutChart } from '@mantine/charts';
import { spacing } from '@waypost/design-tokens';

interface ChoiceChartProps {
  size: number;
  slices: { name: string; value: number; color: string }[];
}

/** Decorative: the list beside it has the same numbers. */
export function ChoiceChart({ size, slices }: ChoiceChartProps) {
  return (
    <DonutChart
      aria-hidden
      dir="ltr"
      size={size}
      thickness={spacing.lg}
      data={slices}
      startAngle={90}
      endAngle={-270}
      strokeColor="var(--color-background)"
      strokeWidth={slices.length > 1 ? undefined : 0}
      withTooltip={false}
      pieProps={{ rootTabIndex: -1, isAnimationActive: false }}
      pieChartProps={{ accessibilityLayer: false }}
    />
  );
}
