import { useQueryClient } from '@tanstack/react-query';
import type { ImportKind } from '@waypost/domain';
import { useState } from 'react';
import type { Schemas } from '../../api/client';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { sendImport, type ImportOptions } from './sendImport';

export const IMPORT_STEPS = ['file', 'columns', 'preview', 'done'] as const;

type Report = Schemas['ImportReport'];

interface ImportState {
  step: (typeof IMPORT_STEPS)[number];
  options: ImportOptions;
  file?: File;
  report?: Report;
}

export type ImportFlow = ReturnType<typeof useImportFlow>;

export function findAmbiguousDate(report: Report | undefined) {
  return report?.errors.find(({ code }) => code === 'ambiguous_date');
}

/** Of two columns with the same header, the first is proposed. */
function getColumnIndexes({ layout }: Report) {
  const entries = (layout?.columns ?? []).flatMap(({ field, index }) =>
    field ? [[field, index]] : [],
  );
  return Object.fromEntries(entries.reverse());
}

export function useImportFlow(
  kind: ImportKind,
  initialProjectId: string | undefined,
) {
  const queryClient = useQueryClient();
  const { isPending, error, runAction } = useAsyncAction();
  const [state, setState] = useState<ImportState>({
    step: 'file',
    options: { projectId: initialProjectId },
  });
  const { file, options } = state;
  const updateState = (changes: Partial<ImportState>) =>
    setState(current => ({ ...current, ...changes }));

  function requestReport(
    requestOptions: ImportOptions,
    isDryRun: boolean,
    getChanges: (report: Report) => Partial<ImportState>,
  ) {
    if (file) {
      void runAction(async () => {
        const report = await sendImport(kind, file, requestOptions, isDryRun);
        updateState({ report, ...getChanges(report) });
        if (!isDryRun) {
          void queryClient.invalidateQueries();
        }
      });
    }
  }

  function readColumns(sheetName?: string) {
    const { projectId } = options;
    requestReport({ projectId, sheetName }, true, report => ({
      step: report.layout ? 'columns' : 'file',
      options: {
        projectId,
        sheetName: report.layout?.sheetName,
        columnIndexes: getColumnIndexes(report),
      },
    }));
  }

  /** Keeps a copy, because a browser refuses to send a file that was saved again after it was chosen. */
  function chooseFile(chosenFile: File) {
    void runAction(async () =>
      updateState({
        file: new File([await chosenFile.arrayBuffer()], chosenFile.name),
        report: undefined,
      }),
    );
  }

  return {
    ...state,
    kind,
    isPending,
    error,
    chooseFile,
    readColumns,
    clearFile: () =>
      updateState({ step: 'file', file: undefined, report: undefined }),
    changeOptions: (changes: ImportOptions) =>
      updateState({ options: { ...options, ...changes } }),
    goBack: () =>
      updateState({ step: state.step === 'preview' ? 'columns' : 'file' }),
    previewRows: () =>
      requestReport(options, true, report => ({
        step: findAmbiguousDate(report) ? 'columns' : 'preview',
      })),
    importRows: () =>
      requestReport(options, false, report => ({
        step: report.errorCount > 0 ? 'preview' : 'done',
      })),
  };
}
