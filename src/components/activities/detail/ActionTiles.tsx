import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../../hooks/useToday';
import type { Activity } from '../../../repositories/activityRepository';
import { createStyleHook } from '../../../theme/createStyleHook';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const ACTIONS = [
  { route: 'LogTime', icon: 'clock-plus-outline' },
  { route: 'NewUpdate', icon: 'camera-plus-outline' },
  { route: 'ResultForm', icon: 'clipboard-edit-outline' },
] as const;

interface ActionTilesProps {
  activity: Activity;
}

export function ActionTiles({ activity }: ActionTilesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isAvailable = {
    LogTime: activity.startDate <= useToday(),
    NewUpdate: true,
    ResultForm: activity.templateId !== null,
  };
  return (
    <View style={styles.row}>
      {ACTIONS.filter(({ route }) => isAvailable[route]).map(
        ({ route, icon }) => (
          <Touchable
            key={route}
            aria-label={t(`activities.actions.${route}`)}
            onPress={() =>
              navigation.navigate(route, { activityId: activity.id })
            }
            style={styles.target}
          >
            <Card style={styles.tile}>
              <Icon name={icon} size="lg" color="primary" />
              <Text
                size="sm"
                weight="semibold"
                color="textSecondary"
                isCentered
              >
                {t(`activities.actions.${route}`)}
              </Text>
            </Card>
          </Touchable>
        ),
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  target: { flex: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
}));
