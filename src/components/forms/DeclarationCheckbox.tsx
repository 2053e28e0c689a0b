import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface DeclarationCheckboxProps {
  text: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function DeclarationCheckbox({
  text,
  isChecked,
  onChange,
}: DeclarationCheckboxProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <Card style={styles.card}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size="lg"
          color={isChecked ? 'primary' : 'textMuted'}
        />
        <View style={styles.texts}>
          <Text weight="semibold">{t('reporting.update.declaration')}</Text>
          <Text color="textSecondary" hasOwnDirection>
            {text}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyleHook(() => ({
  card: { flexDirection: 'row' },
  texts: { flex: 1 },
}));
