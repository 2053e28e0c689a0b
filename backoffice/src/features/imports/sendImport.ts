import type { DateOrder, ImportField, ImportKind } from '@waypost/domain';
import { fetchClient, type Schemas } from '../../api/client';

export type ColumnIndexes = Partial<Record<ImportField, number>>;

export interface ImportOptions {
  projectId?: string;
  sheetName?: string;
  columnIndexes?: ColumnIndexes;
  dateOrder?: DateOrder;
}

/** Resolves with the report of a refused file too, and rejects on any other failure. */
export async function sendImport(
  kind: ImportKind,
  file: File,
  { columnIndexes, projectId = '', ...options }: ImportOptions,
  isDryRun: boolean,
): Promise<Schemas['ImportReport']> {
  const { data, error } = await fetchClient.POST(`/admin/imports/${kind}`, {
    body: {
      ...options,
      projectId,
      dryRun: String(isDryRun),
      columnIndexes: columnIndexes && JSON.stringify(columnIndexes),
      file: file.name,
    },
    bodySerializer(body) {
      const form = new FormData();
      for (const [name, value] of Object.entries(body)) {
        if (value) {
          form.append(name, name === 'file' ? file : value);
        }
      }
      return form;
    },
  });
  if (data) {
    return data;
  }
  if ('errors' in error) {
    return error;
  }
  throw error;
}
