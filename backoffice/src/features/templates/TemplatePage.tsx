import { Paper } from '@mantine/core';
import { resolveLocale } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { useParams, useSearchParams } from 'react-router';
import { api } from '../../api/client';
import { ErrorState } from '../../components/ErrorState';
import { PageHeader } from '../../components/PageHeader';
import { RowsSkeleton } from '../../components/Skeletons';
import { TemplateBuilder } from './builder/TemplateBuilder';
import { createTemplateDraft } from './templateDraft';

/** Edits the template `:id`, or starts a new one, which `?from=` fills with a copy of another. */
export function TemplatePage() {
  const { t, i18n } = useTranslation();
  const { id } = useParams();
  const [searchParams] = useSearchParams();
  const sourceId = id ?? searchParams.get('from');
  const organisation = api.useQuery('get', '/admin/organisation');
  // The builder copies the template once, so a cached earlier version must not be offered to it.
  const source = api.useQuery(
    'get',
    '/admin/templates/{id}',
    { params: { path: { id: sourceId ?? '' } } },
    { enabled: sourceId !== null, gcTime: 0 },
  );

  if (!organisation.data || (sourceId && !source.data)) {
    const failedQuery = [source, organisation].find(query => query.isError);
    return (
      <>
        <PageHeader title={t('common.template')} />
        <Paper withBorder>
          {failedQuery ? (
            <ErrorState
              error={failedQuery.error}
              onRetry={failedQuery.refetch}
            />
          ) : (
            <RowsSkeleton />
          )}
        </Paper>
      </>
    );
  }

  const locales = {
    organisation: organisation.data.defaultLocale,
    user: resolveLocale([i18n.language]),
  };
  const sourceName = source.data?.name ?? '';
  const name =
    source.data && !id
      ? t('templates.copyName', { name: sourceName })
      : sourceName;
  return (
    <TemplateBuilder
      key={`${id}/${sourceId}`}
      template={id ? source.data : undefined}
      initialDraft={createTemplateDraft(name, source.data, locales)}
      locales={locales}
    />
  );
}
