import { Button } from '@mantine/core';
import { mdiUpload } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ImportDialog, type ImportDialogProps } from './ImportDialog';

export function ImportButton(props: Omit<ImportDialogProps, 'onClose'>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="default"
        leftSection={<Icon path={mdiUpload} />}
        onClick={() => setIsOpen(true)}
      >
        {t(`imports.${props.kind}.open`)}
      </Button>
      {isOpen && <ImportDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
