import { isRightToLeft } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/theme';

/** React Native changes the layout direction only when the app starts. */
export function DirectionNotice() {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const theme = useTheme();
  return isRightToLeft(locale) === theme.isRightToLeft ? null : (
    <Notice
      tone="info"
      icon="restart"
      message={t('settings.restartForDirection')}
    />
  );
}
