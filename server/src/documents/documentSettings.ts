import {
  getLocalizedText,
  type Locale,
  type LocalizedText,
} from '@waypost/domain';
import type { Executor } from '../database/connection';
import { createTranslator } from '../i18n/createTranslator';
import { getOrganisation } from '../modules/organisation/repository';
import { createLocalClock } from './localClock';

export type DocumentSettings = Awaited<ReturnType<typeof getDocumentSettings>>;

/** The language and time zone of a file. Without `requestedLocale` it is in the organisation's language. */
export async function getDocumentSettings(
  executor: Executor,
  orgId: string,
  requestedLocale: Locale | undefined,
) {
  const { name, timeZone, defaultLocale } = await getOrganisation(
    executor,
    orgId,
  );
  const locale = requestedLocale ?? defaultLocale;
  return {
    orgId,
    organisationName: name,
    timeZone,
    clock: createLocalClock(timeZone),
    locale,
    t: createTranslator(locale),
    localizeText: (text: LocalizedText) =>
      getLocalizedText(text, locale, defaultLocale),
  };
}
