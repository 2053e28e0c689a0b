import {
  colors,
  fontSizes,
  iconSizes,
  MAP_ATTRIBUTION,
  MAP_COLORS,
  spacing,
} from '@waypost/design-tokens';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

/** The pin, with its tip at the centre of the parent, and the attribution. */
export function PinOverlay() {
  const { primary, onPrimary } = colors.light;
  return (
    <View style={styles.overlay}>
      <View style={styles.pin}>
        <Svg width={iconSizes.xl} height={iconSizes.xl} viewBox="0 0 48 48">
          <Path
            d="M24 47s12-12.5 12-21a12 12 0 0 0-24 0c0 8.5 12 21 12 21z"
            fill={primary}
            stroke={onPrimary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cx={24} cy={26} r={4.5} fill={onPrimary} />
        </Svg>
      </View>
      <Text allowFontScaling={false} style={styles.attribution}>
        {MAP_ATTRIBUTION}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: { marginBottom: iconSizes.xl },
  attribution: {
    position: 'absolute',
    bottom: 0,
    end: 0,
    paddingHorizontal: spacing.xs,
    fontFamily: 'Inter-Regular',
    fontSize: fontSizes.xs,
    color: MAP_COLORS.label,
    backgroundColor: MAP_COLORS.land,
  },
});
