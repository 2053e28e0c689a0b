import { useForm } from '@mantine/form';
import { getLocalizedText, type Locale } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { api, type Schemas } from '../../../api/client';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useNotify } from '../../../hooks/useNotify';
import { serializeDraft } from '../serializeDraft';
import {
  createTemplateDraft,
  type DraftLocales,
  type FieldDraft,
  type TemplateDraft,
  type Translations,
} from '../templateDraft';
import { useDraftValidation } from './useDraftValidation';

export interface TemplateEditorOptions {
  /** Absent while the template is new. */
  template: Schemas['Template'] | undefined;
  initialDraft: TemplateDraft;
  locales: DraftLocales;
}

export type TemplateEditor = ReturnType<typeof useTemplateEditor>;

export interface FieldEditorProps {
  editor: TemplateEditor;
  field: FieldDraft;
  index: number;
}

export function useTemplateEditor({
  template,
  initialDraft,
  locales,
}: TemplateEditorOptions) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { notifySuccess } = useNotify();
  const [locale, setLocale] = useState<Locale>(locales.organisation);
  const [openFieldId, setOpenFieldId] = useState<string | null>(null);
  // `template` follows the server; a save must name the version that this form began on.
  const [baseVersion, setBaseVersion] = useState(template?.version);
  const form = useForm({
    initialValues: initialDraft,
    validate: useDraftValidation(locales, locale),
  });
  const creation = api.useMutation('post', '/admin/templates');
  const revision = api.useMutation('patch', '/admin/templates/{id}');

  const submission = useFormSubmit(form, async draft => {
    const body = { name: draft.name, ...serializeDraft(draft, locales) };
    const saved = await (template
      ? revision.mutateAsync({
          params: { path: { id: template.id } },
          body: { ...body, expectedVersion: baseVersion },
        })
      : creation.mutateAsync({ body }));
    form.setInitialValues(createTemplateDraft(saved.name, saved, locales));
    form.reset();
    setBaseVersion(saved.version);
    notifySuccess(t('templates.saved', { version: saved.version }));
    if (!template) {
      await navigate(`/templates/${saved.id}`, { replace: true });
    }
  });

  const localizeText = (text: Translations) =>
    getLocalizedText(text, locale, locales.organisation);

  return {
    form,
    submission,
    baseVersion,
    content: serializeDraft(form.values, locales),
    locale,
    setLocale,
    openFieldId,
    setOpenFieldId,
    localizeText,
    getFieldName: (field: FieldDraft) =>
      localizeText(field.label) || t('templates.untitledField'),
    hasChanges: () =>
      JSON.stringify(form.getValues()) !==
      JSON.stringify(form.getInitialValues()),
    insertField(field: FieldDraft, index?: number) {
      form.insertListItem('fields', field, index);
      setOpenFieldId(field.id);
    },
  };
}
