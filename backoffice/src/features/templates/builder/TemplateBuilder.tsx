import { Button, Stack, Text, Textarea, TextInput, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { MAX_UPDATE_BODY_LENGTH } from '@waypost/domain';
import { useId, type FormEvent } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { ErrorAlert } from '../../../components/ErrorAlert';
import { PageHeader } from '../../../components/PageHeader';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { PhonePreview } from '../preview/PhonePreview';
import { createTemplateDraft } from '../templateDraft';
import { AddFieldButtons } from './AddFieldButtons';
import classes from './builder.module.css';
import { FieldList } from './FieldList';
import { LanguageTabs } from './LanguageTabs';
import { getTranslationProps } from './translationProps';
import {
  useTemplateEditor,
  type TemplateEditorOptions,
} from './useTemplateEditor';
import { VersionsDialog } from './VersionsDialog';

export function TemplateBuilder(props: TemplateEditorOptions) {
  const { template, locales } = props;
  const { t } = useTranslation();
  const formId = useId();
  const [isShowingVersions, versionsDialog] = useDisclosure();
  const editor = useTemplateEditor(props);
  const { form, submission, baseVersion = 0 } = editor;

  /** Errors open their collapsed cards, which must be rendered before the first input can take focus. */
  function submitForm(event: FormEvent<HTMLFormElement>) {
    flushSync(form.validate);
    submission.handleSubmit(event);
  }

  return (
    <>
      <PageHeader
        title={template?.name ?? t('templates.new')}
        description={
          template
            ? t('templates.versionSummary', {
                version: baseVersion,
                usage: t('templates.activityCount', {
                  count: template.activityCount,
                }),
              })
            : t('templates.description')
        }
      >
        {template && (
          <>
            <Button variant="default" onClick={versionsDialog.open}>
              {t('templates.versions.title')}
            </Button>
            <Button
              variant="default"
              component={Link}
              to={`/templates/new?from=${template.id}`}
            >
              {t('templates.duplicate')}
            </Button>
          </>
        )}
        <Button
          type="submit"
          form={formId}
          loading={submission.isPending}
          disabled={template && !editor.hasChanges()}
        >
          {template
            ? t('templates.saveVersion', { version: baseVersion + 1 })
            : t('templates.create')}
        </Button>
      </PageHeader>
      <div className={classes.layout}>
        <form id={formId} onSubmit={submitForm}>
          <Stack gap="md">
            <ErrorAlert error={submission.error} />
            <TextInput
              label={t('templates.name')}
              withAsterisk
              {...form.getInputProps('name')}
            />
            <LanguageTabs editor={editor}>
              {form.values.fields.length === 0 && (
                <Text c="dimmed">{t('templates.noFields')}</Text>
              )}
              <FieldList editor={editor} />
              <AddFieldButtons editor={editor} />
              <Textarea
                label={t('templates.declaration')}
                autosize
                maxLength={MAX_UPDATE_BODY_LENGTH}
                {...getTranslationProps(
                  editor,
                  'declaration',
                  form.values.declaration,
                )}
              />
            </LanguageTabs>
          </Stack>
        </form>
        <Stack gap="sm" className={classes.preview}>
          <Title order={2} size="h3">
            {t('templates.preview.title')}
          </Title>
          <PhonePreview
            name={form.values.name}
            fields={editor.content.fields}
            locale={editor.locale}
            organisationLocale={locales.organisation}
          />
        </Stack>
      </div>
      <UnsavedChangesGuard hasChanges={editor.hasChanges} />
      {template && isShowingVersions && (
        <VersionsDialog
          template={template}
          locale={editor.locale}
          organisationLocale={locales.organisation}
          onRestore={content =>
            form.setValues(
              createTemplateDraft(form.values.name, content, locales),
            )
          }
          onClose={versionsDialog.close}
        />
      )}
    </>
  );
}
