import { I18nManager } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { LanguageService } from '../language';

export function createLanguageService(): LanguageService {
  return {
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    isLayoutRightToLeft: () => I18nManager.isRTL,
    setLayoutRightToLeft(isRightToLeft) {
      // Without `allowRTL(false)`, a phone set to Arabic mirrors the other languages too.
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);
    },
  };
}
