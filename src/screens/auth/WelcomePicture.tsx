import { MAP_COLORS, tones } from '@waypost/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { ListCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/theme';

const PINS = [
  { x: 168, y: 76, color: tones.light.info.accent },
  { x: 252, y: 140, color: tones.light.warning.accent },
  { x: 86, y: 162, color: tones.light.success.accent },
];

export function WelcomePicture() {
  const { t } = useTranslation();
  const { colors, scheme, tones: schemeTones } = useTheme();
  const styles = useStyles();
  const landColor = scheme === 'dark' ? colors.surfaceVariant : MAP_COLORS.land;
  const waterColor =
    scheme === 'dark' ? schemeTones.info.background : MAP_COLORS.sea;
  return (
    <View aria-hidden style={styles.picture}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 342 300"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={342} height={300} fill={landColor} />
        <Path
          d="M342 96c-26 22-22 52-44 70s-38 30-42 62-30 44-44 72h130z"
          fill={waterColor}
        />
        <Path
          d="M0 70c50-8 62 40 112 44s70 62 112 58 50 10 58 8"
          fill="none"
          stroke={waterColor}
          strokeWidth={5}
        />
        <Path
          d="M86 162c8-50 40-86 82-86s50 60 84 64"
          fill="none"
          stroke={colors.inputOutline}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="1 8"
        />
        {PINS.map(({ x, y, color }) => (
          <G key={color} transform={`translate(${x} ${y})`}>
            <Path
              d="M0 0c-8-10-13-17-13-24a13 13 0 0 1 26 0c0 7-5 14-13 24z"
              fill={color}
              stroke={colors.surface}
              strokeWidth={2}
            />
            <Circle cy={-24} r={4.5} fill={colors.surface} />
          </G>
        ))}
      </Svg>
      <ListCard>
        <ListRow
          title={t('common.savedOnPhone')}
          subtitle={t('auth.sentLater')}
          leading={
            <View style={styles.check}>
              <Icon name="check" size="lg" color="success" />
            </View>
          }
        />
      </ListCard>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, radii, tones: schemeTones }) => ({
  picture: {
    flexGrow: 1,
    minHeight: 3 * spacing.xxxl,
    maxHeight: 7 * spacing.xxxl,
    justifyContent: 'flex-end',
    padding: spacing.lg,
    borderRadius: spacing.xl,
    overflow: 'hidden',
  },
  check: {
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: schemeTones.success.background,
  },
}));
