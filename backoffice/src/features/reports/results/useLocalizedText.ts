import {
  getLocalizedText,
  resolveLocale,
  type LocalizedText,
} from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { useSignedInUser } from '../../../shell/useSignedInUser';

export function useLocalizedText() {
  const { i18n } = useTranslation();
  const { defaultLocale } = useSignedInUser().organisation;
  return (text: LocalizedText) =>
    getLocalizedText(text, resolveLocale([i18n.language]), defaultLocale);
}
