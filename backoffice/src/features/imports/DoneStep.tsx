import { Button } from '@mantine/core';
import { mdiCheck, mdiContentDuplicate } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { DialogFooter } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { ToneChip } from '../../components/ToneChip';
import type { ImportFlow } from './useImportFlow';

interface DoneStepProps {
  flow: ImportFlow;
  onClose: () => void;
}

export function DoneStep({ flow, onClose }: DoneStepProps) {
  const { t } = useTranslation();
  const { kind, options } = flow;
  const { createdCount = 0, skippedCount = 0 } = flow.report ?? {};
  const listPath =
    kind === 'users'
      ? '/teams?tab=people'
      : `/activities?projectId=${options.projectId}&status=draft`;
  return (
    <>
      <div role="status">
        <EmptyState
          icon={mdiCheck}
          tone="success"
          title={t(`imports.${kind}.done`, { count: createdCount })}
          description={t(`imports.${kind}.doneHint`)}
        >
          {skippedCount > 0 && (
            <ToneChip tone="neutral" icon={mdiContentDuplicate}>
              {t('imports.preview.skippedCount', { total: skippedCount })}
            </ToneChip>
          )}
        </EmptyState>
      </div>
      <DialogFooter>
        <Button variant="default" onClick={flow.clearFile}>
          {t('imports.importAnother')}
        </Button>
        <Button component={Link} to={listPath} onClick={onClose}>
          {t(`imports.${kind}.showList`)}
        </Button>
      </DialogFooter>
    </>
  );
}
