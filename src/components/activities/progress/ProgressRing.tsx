import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePercentFormat } from '../../../hooks/usePercentFormat';
import { createStyleHook } from '../../../theme/createStyleHook';
import { useTheme } from '../../../theme/theme';
import { Text } from '../../ui/Text';

interface ProgressRingProps {
  percent: number;
}

export function ProgressRing({ percent }: ProgressRingProps) {
  const { colors, spacing } = useTheme();
  const formatPercent = usePercentFormat();
  const styles = useStyles();
  const size = spacing.xxxl + spacing.xl;
  const center = size / 2;
  const radius = (size - spacing.sm) / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: spacing.sm,
  };
  return (
    <View>
      <Svg width={size} height={size} aria-hidden>
        <Circle {...ring} stroke={colors.surfaceVariant} />
        {percent > 0 && (
          <Circle
            {...ring}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.label]}>
        <Text size="lg" weight="bold" allowFontScaling={false}>
          {formatPercent(percent)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  label: { alignItems: 'center', justifyContent: 'center' },
}));
