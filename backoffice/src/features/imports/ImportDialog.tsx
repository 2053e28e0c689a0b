import { Stepper } from '@mantine/core';
import type { ImportKind } from '@waypost/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { FileStep } from './FileStep';
import classes from './imports.module.css';
import { PreviewStep } from './PreviewStep';
import { IMPORT_STEPS, useImportFlow } from './useImportFlow';

export interface ImportDialogProps {
  kind: ImportKind;
  projectId?: string;
  onClose: () => void;
}

export function ImportDialog({ kind, projectId, onClose }: ImportDialogProps) {
  const { t } = useTranslation();
  const flow = useImportFlow(kind, projectId);
  const { step } = flow;
  // The focused button leaves with its step, and focus would fall out of the dialog.
  const content = useRef<HTMLDivElement>(null);
  useEffect(() => content.current?.focus({ preventScroll: true }), [step]);

  function requestClose() {
    const isImporting = step === 'preview' && flow.isPending;
    if (!isImporting) {
      onClose();
    }
  }

  return (
    <Dialog
      title={t(`imports.${kind}.title`)}
      size="56rem"
      onClose={requestClose}
    >
      <Stepper
        active={IMPORT_STEPS.indexOf(step)}
        size="xs"
        classNames={{ stepCompletedIcon: classes.completedIcon }}
        mb="xl"
      >
        {IMPORT_STEPS.filter(name => name !== 'done').map(name => (
          <Stepper.Step
            key={name}
            label={t(`imports.steps.${name}`)}
            aria-current={name === step && 'step'}
          />
        ))}
      </Stepper>
      <div
        ref={content}
        role="group"
        tabIndex={-1}
        aria-label={t(`imports.steps.${step}`)}
        className={classes.step}
      >
        {step === 'file' && <FileStep flow={flow} onClose={onClose} />}
        {step === 'columns' && <ColumnsStep flow={flow} />}
        {step === 'preview' && <PreviewStep flow={flow} onClose={onClose} />}
        {step === 'done' && <DoneStep flow={flow} onClose={onClose} />}
      </div>
    </Dialog>
  );
}
