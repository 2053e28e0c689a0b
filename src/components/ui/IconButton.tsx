import { createStyleHook } from '../../theme/createStyleHook';
import { Icon, type IconName } from './Icon';
import type { ColorName } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size="lg" color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ controlHeights }) => ({
  button: {
    width: controlHeights.touchTarget,
    height: controlHeights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
