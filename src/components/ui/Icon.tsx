import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from '../../theme/theme';
import { getColor, type ColorName } from './Text';

export type IconName = MaterialDesignIconsIconName;

const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-left',
  'chevron-left',
  'chevron-right',
  'logout',
];

interface IconProps {
  name: IconName;
  size?: keyof Theme['iconSizes'];
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 'md', color = 'textMuted' }: IconProps) {
  const theme = useTheme();
  const isMirrored = theme.isRightToLeft && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialDesignIcons
      name={name}
      size={theme.iconSizes[size]}
      color={getColor(theme, color)}
      style={isMirrored && styles.mirrored}
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
