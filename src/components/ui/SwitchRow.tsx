import { Switch } from 'react-native-paper';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ icon, title, isOn, onChange }: SwitchRowProps) {
  return (
    <ListRow
      icon={icon}
      title={title}
      trailing={
        <Switch aria-label={title} value={isOn} onValueChange={onChange} />
      }
    />
  );
}
