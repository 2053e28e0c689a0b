import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useTheme } from '../../theme/theme';

/** The platform's indicator, in the theme's colour by default. */
export function Spinner(props: ActivityIndicatorProps) {
  return <ActivityIndicator color={useTheme().colors.primary} {...props} />;
}
