import { I18nManager } from 'react-native';
import { createLanguageService } from './language';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'fr-CA' }, { languageTag: 'ar-MA' }],
}));

const language = createLanguageService();

it('lists the languages in order of preference', () => {
  expect(language.getLanguageTags()).toEqual(['fr-CA', 'ar-MA']);
});

it.each([true, false])(
  'both allows and forces right-to-left as %s',
  isRightToLeft => {
    const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
    const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
    language.setLayoutRightToLeft(isRightToLeft);
    expect(allowRtl).toHaveBeenLastCalledWith(isRightToLeft);
    expect(forceRtl).toHaveBeenLastCalledWith(isRightToLeft);
  },
);
