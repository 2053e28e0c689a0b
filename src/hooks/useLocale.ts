import { FALLBACK_LOCALE, resolveLocale, type Locale } from '@waypost/domain';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAppContext } from './useAppContext';

export interface LocaleSettings {
  locale: Locale;
  /** What "Auto" stands for on this phone. */
  automaticLocale: Locale;
  organisationLocale: Locale;
  /** `locale` with the device's region when the device uses that language, for `Intl`. */
  languageTag: string;
}

export const LocaleContext = createContext<LocaleSettings>({
  locale: FALLBACK_LOCALE,
  automaticLocale: FALLBACK_LOCALE,
  organisationLocale: FALLBACK_LOCALE,
  languageTag: FALLBACK_LOCALE,
});

export function useLocale(): LocaleSettings {
  return useContext(LocaleContext);
}

/** Applies the fallback order: the user's choice, the device, the organisation, English. */
export function useResolvedLocale(): LocaleSettings {
  const { services, sessionStore, preferenceStore } = useAppContext();
  const language = useStore(
    preferenceStore,
    preferences => preferences.language,
  );
  const organisationLocale = useStore(sessionStore, session =>
    session.status === 'signedIn'
      ? session.context.user.organisation.defaultLocale
      : FALLBACK_LOCALE,
  );
  const [deviceTags, setDeviceTags] = useState(
    services.language.getLanguageTags,
  );

  useEffect(
    () =>
      services.lifecycle.onForegroundChange(() =>
        setDeviceTags(services.language.getLanguageTags()),
      ),
    [services],
  );

  const automaticLocale = resolveLocale([...deviceTags, organisationLocale]);
  const locale = language === 'auto' ? automaticLocale : language;
  const languageTag =
    deviceTags.find(tag => tag.startsWith(`${locale}-`)) ?? locale;
  return useMemo(
    () => ({ locale, automaticLocale, organisationLocale, languageTag }),
    [locale, automaticLocale, organisationLocale, languageTag],
  );
}
