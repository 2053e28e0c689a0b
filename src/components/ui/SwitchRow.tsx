import { Switch } from 'react-native-paper';
import { useTheme } from '../../theme/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ icon, title, isOn, onChange }: SwitchRowProps) {
  const { colors, tones } = useTheme();
  return (
    <ListRow
      icon={icon}
      title={title}
      trailing={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.inputOutline, true: tones.info.accent }}
        />
      }
    />
  );
}
