import { Button, Popover } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiDownload } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { useDownload } from './download/useDownload';
import { ExportForm, type ExportOptions } from './ExportForm';

/** Stays open while a file is on its way, because it shows the progress and the outcome. */
export function ExportMenu(props: ExportOptions) {
  const { t } = useTranslation();
  const [isOpen, { toggle, close }] = useDisclosure();
  const download = useDownload();
  return (
    <Popover
      opened={isOpen || download.isPending}
      onDismiss={download.isPending ? undefined : close}
      position="bottom-end"
      width="44ch"
      radius="lg"
      shadow="md"
      trapFocus
      returnFocus
    >
      <Popover.Target>
        <Button
          variant="default"
          leftSection={<Icon path={mdiDownload} />}
          onClick={download.isPending ? undefined : toggle}
        >
          {t('reports.export.title')}
        </Button>
      </Popover.Target>
      <Popover.Dropdown p="lg">
        <ExportForm {...props} download={download} onSaved={close} />
      </Popover.Dropdown>
    </Popover>
  );
}
