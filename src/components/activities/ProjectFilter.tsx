import { Picker } from '@react-native-picker/picker';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';

const ALL_PROJECTS = '';

interface ProjectFilterProps {
  projects: { id: string; name: string }[];
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

/** The iOS picker is a wheel and needs a sheet. Android's opens its own dialog from over the chip. */
export function ProjectFilter({
  projects,
  projectId,
  onChange,
}: ProjectFilterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pickerRef = useRef<Picker<string>>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const title = t('activities.list.project');
  const options = [
    { id: ALL_PROJECTS, name: t('activities.list.allProjects') },
    ...projects,
  ];
  const selectedValue = projectId ?? ALL_PROJECTS;
  const picker = (
    <Picker
      ref={pickerRef}
      accessibilityLabel={title}
      prompt={title}
      selectedValue={selectedValue}
      onValueChange={value => onChange(value || null)}
      style={!isWheel && [StyleSheet.absoluteFill, styles.transparent]}
      itemStyle={styles.item}
    >
      {options.map(({ id, name }) => (
        <Picker.Item key={id} value={id} label={name} />
      ))}
    </Picker>
  );
  return (
    <View style={styles.container}>
      <Chip
        label={options.find(({ id }) => id === selectedValue)?.name ?? title}
        icon="folder-outline"
        trailingIcon="chevron-down"
        isSelected={projectId !== null}
        onPress={() =>
          isWheel ? setIsSheetOpen(true) : pickerRef.current?.focus()
        }
      />
      {!isWheel && picker}
      {isSheetOpen && (
        <Sheet title={title} onDismiss={() => setIsSheetOpen(false)}>
          {picker}
          <Button
            label={t('activities.list.showActivities')}
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, fonts }) => ({
  container: { flexShrink: 1 },
  transparent: { opacity: 0, width: '100%' },
  item: { color: colors.text, fontFamily: fonts.regular },
}));
