import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { usePreferences } from '../../hooks/usePreferences';
import { useUserContext } from '../../hooks/useUserContext';
import { LanguageSheet, useLanguageOptions } from './LanguageSheet';
import { PreferenceSheet } from './PreferenceSheet';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PreferenceCard() {
  const { t } = useTranslation();
  const { synchronizer } = useUserContext();
  const { preferences, changePreferences } = usePreferences();
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance'>();
  const languageLabel = useLanguageOptions().find(
    ({ value }) => value === preferences.language,
  )?.label;
  const appearanceOptions = APPEARANCES.map(value => ({
    value,
    label: t(`settings.appearances.${value}`),
  }));

  async function changeVideoRule(isVideoWifiOnly: boolean) {
    await changePreferences({ isVideoWifiOnly });
    synchronizer.requestSync();
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="translate"
          title={t('settings.language')}
          value={languageLabel}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="theme-light-dark"
          title={t('settings.appearance')}
          value={t(`settings.appearances.${preferences.appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <SwitchRow
          icon="wifi"
          title={t('settings.videosOnWifi')}
          isOn={preferences.isVideoWifiOnly}
          onChange={changeVideoRule}
        />
      </ListCard>
      {openSheet === 'language' && (
        <LanguageSheet onDismiss={() => setOpenSheet(undefined)} />
      )}
      {openSheet === 'appearance' && (
        <PreferenceSheet
          name="appearance"
          options={appearanceOptions}
          onDismiss={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
