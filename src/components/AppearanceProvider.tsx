import { isRightToLeft } from '@waypost/domain';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { useAppContext } from '../hooks/useAppContext';
import { FormattersContext } from '../hooks/useFormatters';
import { LocaleContext, useResolvedLocale } from '../hooks/useLocale';
import { createI18n } from '../i18n/createI18n';
import { createFormatters } from '../i18n/formatters';
import { createPaperTheme } from '../theme/libraryThemes';
import { createTheme, ThemeContext } from '../theme/theme';

/** Provides the language, the formats and the theme that the preferences and the device call for. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const { services, preferenceStore, sessionStore } = useAppContext();
  const isStarting = useStore(
    sessionStore,
    session => session.status === 'starting',
  );
  const appearance = useStore(
    preferenceStore,
    preferences => preferences.appearance,
  );
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const localeSettings = useResolvedLocale();
  const { locale, languageTag } = localeSettings;

  const i18n = useMemo(() => createI18n(locale), [locale]);
  const formatters = useMemo(
    () => createFormatters(i18n.t, languageTag, services.clock.getNow),
    [i18n, languageTag, services],
  );
  const theme = useMemo(
    () =>
      createTheme(scheme, {
        isArabicScript: locale === 'ar',
        isRightToLeft: services.language.isLayoutRightToLeft(),
      }),
    [scheme, locale, services],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    if (!isStarting) {
      services.language.setLayoutRightToLeft(isRightToLeft(locale));
    }
  }, [isStarting, locale, services]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={localeSettings}>
        <FormattersContext value={formatters}>
          <ThemeContext value={theme}>
            <StatusBar
              barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
            />
            <PaperProvider theme={paperTheme}>{children}</PaperProvider>
          </ThemeContext>
        </FormattersContext>
      </LocaleContext>
    </I18nextProvider>
  );
}
