export interface LanguageService {
  /** The device's languages as BCP 47 tags, most preferred first. */
  getLanguageTags: () => string[];
  /** The direction of the running layout. */
  isLayoutRightToLeft: () => boolean;
  /** On a phone this takes effect at the next start of the app. */
  setLayoutRightToLeft: (isRightToLeft: boolean) => void;
}
