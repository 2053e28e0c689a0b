import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { DialogFooter } from '../../components/Dialog';
import { ErrorReport } from './ErrorReport';
import { RowPreview } from './RowPreview';
import type { ImportFlow } from './useImportFlow';

interface PreviewStepProps {
  flow: ImportFlow;
  onClose: () => void;
}

export function PreviewStep({ flow, onClose }: PreviewStepProps) {
  const { t } = useTranslation();
  const { kind, report, isPending } = flow;
  if (!report) {
    return null;
  }

  function getPrimaryAction({
    errorCount,
    createdCount,
  }: Schemas['ImportReport']) {
    if (errorCount > 0) {
      return {
        onClick: flow.clearFile,
        children: t('imports.errors.chooseCorrected'),
      };
    }
    return createdCount > 0
      ? {
          onClick: flow.importRows,
          children: t(`imports.${kind}.confirm`, { count: createdCount }),
        }
      : { onClick: onClose, children: t('imports.finish') };
  }

  return (
    <>
      {report.errorCount > 0 ? (
        <ErrorReport report={report} />
      ) : (
        <RowPreview kind={kind} report={report} />
      )}
      <DialogFooter error={flow.error}>
        <Button variant="default" disabled={isPending} onClick={flow.goBack}>
          {t('imports.back')}
        </Button>
        <Button loading={isPending} {...getPrimaryAction(report)} />
      </DialogFooter>
    </>
  );
}
