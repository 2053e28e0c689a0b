import {
  Button,
  FileInput,
  Group,
  SimpleGrid,
  Stack,
  Text,
} from '@mantine/core';
import { mdiFileCodeOutline, mdiUpload } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { Icon } from '../../components/Icon';
import { SectionCard } from '../../components/SectionCard';
import { IatiDownload } from './IatiDownload';
import { IatiReport } from './IatiReport';
import { IatiUploadError } from './IatiUploadError';

export function IatiTab() {
  const { t } = useTranslation();
  const [file, setFile] = useState<File | null>(null);
  const upload = api.useMutation('post', '/admin/exchange/iati');

  function selectFile(selectedFile: File | null) {
    setFile(selectedFile);
    upload.reset();
  }

  /** The file is sent as bytes, because its XML declaration names its encoding. */
  function importFile() {
    upload.mutate({
      body: '',
      bodySerializer: () => file,
      headers: { 'Content-Type': 'application/xml' },
    });
  }

  return (
    <Stack gap="lg">
      <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="lg">
        <IatiDownload />
        <SectionCard title={t('exchange.upload.title')}>
          <Stack gap="md">
            <Text c="dimmed">{t('exchange.upload.description')}</Text>
            <Group gap="sm" align="flex-end" wrap="nowrap">
              <FileInput
                flex={1}
                miw={0}
                label={t('exchange.upload.file')}
                placeholder={t('exchange.upload.choose')}
                accept=".xml,application/xml,text/xml"
                leftSection={<Icon path={mdiFileCodeOutline} size="sm" />}
                leftSectionPointerEvents="none"
                disabled={upload.isPending}
                value={file}
                onChange={selectFile}
              />
              <Button
                variant={file ? 'filled' : 'default'}
                leftSection={<Icon path={mdiUpload} size="sm" />}
                disabled={!file}
                loading={upload.isPending}
                onClick={importFile}
              >
                {t('exchange.upload.action')}
              </Button>
            </Group>
            <IatiUploadError error={upload.error} />
          </Stack>
        </SectionCard>
      </SimpleGrid>
      <div aria-live="polite">
        {upload.data && <IatiReport report={upload.data} />}
      </div>
    </Stack>
  );
}
