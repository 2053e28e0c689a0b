import { Alert, Button, Stack } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogFooter } from '../../components/Dialog';
import { ProjectSelect } from '../../components/EntitySelects';
import { Icon } from '../../components/Icon';
import { FileDropArea } from './FileDropArea';
import { TemplateDownloads } from './TemplateDownloads';
import type { ImportFlow } from './useImportFlow';

interface FileStepProps {
  flow: ImportFlow;
  onClose: () => void;
}

export function FileStep({ flow, onClose }: FileStepProps) {
  const { t } = useTranslation();
  const { kind, file, options, report } = flow;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isTooLarge, setIsTooLarge] = useState(false);
  const lacksProject = kind === 'activities' && !options.projectId;

  function chooseFile(chosenFile: File) {
    const exceedsLimit = chosenFile.size > MAX_IMPORT_BYTES;
    setIsTooLarge(exceedsLimit);
    if (exceedsLimit) {
      flow.clearFile();
    } else {
      flow.chooseFile(chosenFile);
    }
  }

  function submitFile() {
    setIsSubmitted(true);
    if (!lacksProject) {
      flow.readColumns();
    }
  }

  function getFileError() {
    const error = report?.layout ? undefined : report?.errors[0];
    if (error) {
      return t(`imports.problems.${error.code}`, {
        limit: error.limit,
        row: error.row,
      });
    }
    if (isTooLarge) {
      return t('imports.problems.file_too_large', {
        limit: MAX_IMPORT_MEGABYTES,
      });
    }
    return isSubmitted && !file ? t('imports.file.required') : undefined;
  }

  const fileError = getFileError();
  return (
    <>
      <Stack gap="lg">
        {kind === 'activities' && (
          <ProjectSelect
            label={t('imports.file.project')}
            placeholder={t('imports.file.projectPlaceholder')}
            value={options.projectId ?? null}
            disabled={flow.isPending}
            error={
              isSubmitted && lacksProject && t('imports.file.projectRequired')
            }
            onChange={projectId =>
              flow.changeOptions({ projectId: projectId ?? undefined })
            }
          />
        )}
        <FileDropArea fileName={file?.name} onChoose={chooseFile} />
        {fileError && (
          <Alert
            color="error"
            p="md"
            icon={<Icon path={mdiAlertCircleOutline} />}
          >
            {fileError}
          </Alert>
        )}
        <TemplateDownloads kind={kind} />
      </Stack>
      <DialogFooter error={flow.error}>
        <Button variant="default" onClick={onClose}>
          {t('common.cancel')}
        </Button>
        <Button loading={flow.isPending} onClick={submitFile}>
          {t('imports.continue')}
        </Button>
      </DialogFooter>
    </>
  );
}
