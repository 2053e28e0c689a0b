import { isRightToLeft } from '@waypost/domain';
import type { Translations } from '../templateDraft';
import type { TemplateEditor } from './useTemplateEditor';

/** Binds an input to the edited language of `text`. Its placeholder is what phones show without it. */
export function getTranslationProps(
  { form, locale, localizeText }: TemplateEditor,
  path: string,
  text: Translations,
) {
  return {
    ...form.getInputProps(`${path}.${locale}`),
    lang: locale,
    dir: isRightToLeft(locale) ? 'rtl' : 'ltr',
    placeholder: localizeText(text),
  };
}
