import { Button, Group, Stack, Text } from '@mantine/core';
import { mdiDownload } from '@mdi/js';
import { resolveLocale, type ImportKind } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { fetchClient } from '../../api/client';
import { ErrorAlert } from '../../components/ErrorAlert';
import { Icon } from '../../components/Icon';
import { useDownload } from '../reports/download/useDownload';

const FORMATS = ['xlsx', 'csv'] as const;

export function TemplateDownloads({ kind }: { kind: ImportKind }) {
  const { t, i18n } = useTranslation();
  const { startDownload, isPending, error } = useDownload();

  function downloadTemplate(format: (typeof FORMATS)[number]) {
    const query = { format, locale: resolveLocale([i18n.language]) };
    startDownload(options =>
      fetchClient.GET('/admin/imports/{kind}/template', {
        ...options,
        params: { path: { kind }, query },
      }),
    );
  }

  return (
    <>
      <Group gap="sm">
        <Stack gap={0} flex={1}>
          <Text fw={600}>{t('imports.file.templateTitle')}</Text>
          <Text c="dimmed">{t(`imports.${kind}.templateHint`)}</Text>
        </Stack>
        {FORMATS.map(format => (
          <Button
            key={format}
            variant="default"
            aria-busy={isPending}
            leftSection={<Icon path={mdiDownload} />}
            onClick={() => downloadTemplate(format)}
          >
            {t(`imports.file.${format}Template`)}
          </Button>
        ))}
      </Group>
      <ErrorAlert error={error} />
    </>
  );
}
