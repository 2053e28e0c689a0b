import { useTranslation } from 'react-i18next';
import { RadioList } from '../../components/ui/RadioList';
import { Sheet } from '../../components/ui/Sheet';
import { usePreferences } from '../../hooks/usePreferences';
import type { Preferences } from '../../store/preferenceStore';

interface PreferenceSheetProps<Name extends 'language' | 'appearance'> {
  name: Name;
  options: { value: Preferences[Name]; label: string }[];
  onDismiss: () => void;
}

export function PreferenceSheet<Name extends 'language' | 'appearance'>({
  name,
  options,
  onDismiss,
}: PreferenceSheetProps<Name>) {
  const { t } = useTranslation();
  const { preferences, changePreferences } = usePreferences();

  function selectValue(value: Preferences[Name]) {
    onDismiss();
    void changePreferences({ [name]: value });
  }

  return (
    <Sheet
      title={t(
        name === 'language' ? 'settings.language' : 'settings.appearance',
      )}
      onDismiss={onDismiss}
    >
      <RadioList
        options={options}
        selectedValue={preferences[name]}
        onSelect={selectValue}
      />
    </Sheet>
  );
}
