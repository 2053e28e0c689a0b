import { Button, NavLink, SimpleGrid, Stack, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import type { Locale } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../../api/client';
import { Dialog, DialogFooter } from '../../../components/Dialog';
import { Pager } from '../../../components/Pager';
import { QueryContent } from '../../../components/QueryContent';
import { useFormatters } from '../../../hooks/useFormatters';
import { PhonePreview } from '../preview/PhonePreview';
import type { TemplateContent } from '../templateDraft';
import classes from './builder.module.css';

const PAGE_SIZE = 8;

interface VersionsDialogProps {
  template: Schemas['Template'];
  locale: Locale;
  organisationLocale: Locale;
  onRestore: (content: TemplateContent) => void;
  onClose: () => void;
}

export function VersionsDialog({
  template: { id, name, version: latestVersion },
  onRestore,
  onClose,
  ...previewLocales
}: VersionsDialogProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [page, setPage] = useState(1);
  const [selectedVersion, setSelectedVersion] = useState(latestVersion);
  const versions = api.useQuery(
    'get',
    '/admin/templates/{id}/versions',
    { params: { path: { id }, query: { page, pageSize: PAGE_SIZE } } },
    { placeholderData: keepPreviousData },
  );
  const content = api.useQuery(
    'get',
    '/admin/templates/{id}/versions/{version}',
    { params: { path: { id, version: selectedVersion } } },
    { placeholderData: keepPreviousData },
  );
  const selectedContent = content.isPlaceholderData ? undefined : content.data;

  return (
    <Dialog title={t('templates.versions.title')} size="xl" onClose={onClose}>
      <SimpleGrid cols={2} spacing="xl">
        <QueryContent query={versions}>
          {({ items, totalCount }) => (
            <Stack gap="xs">
              <Text c="dimmed" mb="sm">
                {t('templates.versions.explanation')}
              </Text>
              {items.map(({ version, fieldCount, createdAt }) => (
                <NavLink
                  key={version}
                  component="button"
                  bdrs="md"
                  aria-pressed={version === selectedVersion}
                  label={t('templates.versions.name', { version })}
                  description={`${formatDateTime(createdAt)} · ${t('templates.fieldCount', { count: fieldCount })}`}
                  className={classes.version}
                  onClick={() => setSelectedVersion(version)}
                />
              ))}
              {totalCount > PAGE_SIZE && (
                <Pager
                  page={page}
                  pageSize={PAGE_SIZE}
                  totalCount={totalCount}
                  onPageChange={setPage}
                />
              )}
            </Stack>
          )}
        </QueryContent>
        <QueryContent query={content}>
          {({ version, fields }) => (
            <PhonePreview
              key={version}
              name={name}
              fields={fields}
              height="58vh"
              {...previewLocales}
            />
          )}
        </QueryContent>
      </SimpleGrid>
      <DialogFooter>
        <Button
          disabled={!selectedContent}
          onClick={() => {
            if (selectedContent) {
              onRestore(selectedContent);
            }
            onClose();
          }}
        >
          {t('templates.versions.restore', { version: selectedVersion })}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
