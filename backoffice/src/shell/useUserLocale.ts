import { resolveLocale } from '@waypost/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedInUser } from '../api/session';

/** Applies the user's language. Returns false until its catalogue has loaded for the first time. */
export function useUserLocale({ locale, organisation }: SignedInUser): boolean {
  const { changeLanguage, language } = useTranslation().i18n;
  const resolvedLocale = resolveLocale([
    locale,
    ...navigator.languages,
    organisation.defaultLocale,
  ]);
  const [isReady, setIsReady] = useState(language === resolvedLocale);

  useEffect(() => {
    void changeLanguage(resolvedLocale).then(() => setIsReady(true));
  }, [changeLanguage, resolvedLocale]);

  return isReady;
}
