import { Stack, Tabs } from '@mantine/core';
import {
  LOCALE_NAMES,
  LOCALES,
  resolveLocale,
  type Locale,
} from '@waypost/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToneChip } from '../../../components/ToneChip';
import { countMissingTranslations, listFieldTexts } from '../templateDraft';
import type { TemplateEditor } from './useTemplateEditor';

interface LanguageTabsProps {
  editor: TemplateEditor;
  children: ReactNode;
}

export function LanguageTabs({ editor, children }: LanguageTabsProps) {
  const { t } = useTranslation();
  const { declaration, fields } = editor.form.values;
  const texts = [declaration, ...fields.flatMap(listFieldTexts)];

  /** A partly translated language is a warning; one that nobody has begun may not be needed. */
  function renderMissingCount(locale: Locale) {
    const missingCount = countMissingTranslations(texts, locale);
    const isBegun = texts.some(text => text[locale]);
    return (
      missingCount > 0 && (
        <ToneChip tone={isBegun ? 'warning' : 'neutral'}>
          {t('templates.missing', { missingCount })}
        </ToneChip>
      )
    );
  }

  return (
    <Tabs
      value={editor.locale}
      onChange={value => editor.setLocale(resolveLocale([value]))}
    >
      <Tabs.List aria-label={t('templates.language')}>
        {LOCALES.map(locale => (
          <Tabs.Tab
            key={locale}
            value={locale}
            px="sm"
            rightSection={renderMissingCount(locale)}
          >
            <span lang={locale}>{LOCALE_NAMES[locale]}</span>
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={editor.locale} pt="md">
        <Stack gap="md">{children}</Stack>
      </Tabs.Panel>
    </Tabs>
  );
}
