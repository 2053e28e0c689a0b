import type { ResultValues } from '@waypost/domain';
import type { DocumentSettings } from '../../documents/documentSettings';
import type { CellValue } from '../../spreadsheets/types';
import { groupBy } from '../reports/collections';
import {
  getOptionLabel,
  mergeFields,
  type MergedField,
} from '../reports/mergeFields';
import type { findTemplateFields } from '../reports/resultRepository';
import type { ExportColumn } from './columns';

/** The values of `ANSWER_EXPRESSIONS`. */
export type Answers = [templateId: string, version: number, ResultValues];

export interface AnswerColumn extends ExportColumn {
  getCell: (answers: Answers) => CellValue;
}

/** Numbers the repetitions of a name, so that a reader that indexes columns by name loses none. */
function numberDuplicates(columns: AnswerColumn[], property: 'header' | 'key') {
  for (const group of groupBy(columns, column => column[property]).values()) {
    group.slice(1).forEach((column, index) => {
      column[property] += ` (${index + 2})`;
    });
  }
}

/** One column per field of each template, across all its versions. */
export function listAnswerColumns(
  templates: Awaited<ReturnType<typeof findTemplateFields>>,
  { localizeText }: DocumentSettings,
  publicUrl: string,
): AnswerColumn[] {
  function formatAnswer(field: MergedField, value: string | number) {
    if (field.type === 'choice') {
      return localizeText(getOptionLabel(field, String(value))) || value;
    }
    return field.type === 'photo' ? `${publicUrl}/media/${value}` : value;
  }

  const columns = templates.flatMap(({ id, name, versions }) =>
    mergeFields(versions).map((field): AnswerColumn => ({
      key: `values.${field.key}`,
      header: `${templates.length > 1 ? `${name}: ` : ''}${localizeText(field.label)}`,
      format: field.type === 'date' ? 'date' : undefined,
      getCell: ([templateId, version, values]) => {
        const value =
          templateId === id &&
          field.versions.has(version) &&
          Object.hasOwn(values, field.key)
            ? values[field.key]
            : undefined;
        return value === undefined ? null : formatAnswer(field, value);
      },
    })),
  );
  numberDuplicates(columns, 'header');
  numberDuplicates(columns, 'key');
  return columns;
}
