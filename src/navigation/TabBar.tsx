import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TimerBar } from '../components/activities/TimerBar';
import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useFormatters } from '../hooks/useFormatters';
import { useUnsentCount } from '../hooks/useUnsentCount';
import type { TabRoutes } from '../screens/routeTypes';
import { createStyleHook } from '../theme/createStyleHook';

/** Four labels must fit side by side on a 320-point screen. */
const MAX_LABEL_FONT_SCALE = 1.2;

const TAB_ICONS = {
  Activities: 'clipboard-text',
  Progress: 'chart-box',
  Sync: 'cloud-sync',
  Settings: 'cog',
} as const satisfies Record<keyof TabRoutes, IconName>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const unsentCount = useUnsentCount();
  return (
    <View>
      <TimerBar />
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={
                  isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`
                }
                size="lg"
                color={color}
              />
              <Text
                size="xs"
                weight="semibold"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {t(`common.tabs.${name}`)}
              </Text>
              {name === 'Sync' && unsentCount > 0 && (
                <Text
                  size="xs"
                  weight="bold"
                  isCentered
                  allowFontScaling={false}
                  style={styles.badge}
                >
                  {formatNumber(unsentCount)}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, tones, spacing, radii, borderWidths }) => ({
    bar: {
      flexDirection: 'row',
      backgroundColor: colors.surface,
      borderTopWidth: borderWidths.thin,
      borderTopColor: colors.border,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.sm,
    },
    badge: {
      position: 'absolute',
      top: spacing.xs,
      start: '54%',
      minWidth: spacing.lg,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.full,
      overflow: 'hidden',
      backgroundColor: tones.warning.accent,
      color: colors.onAccent,
    },
  }),
);
