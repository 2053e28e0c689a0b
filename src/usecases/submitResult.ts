import type { ResultValues } from '@waypost/domain';
import { v4 as createUuid } from 'uuid';
import type { ResultContent } from '../repositories/draftRepository';
import { insertResult } from '../repositories/resultRepository';
import { saveReport, type ReportInput } from './saveReport';
import type { UserContext } from './userContext';

export interface SubmitResultInput
  extends ReportInput, Omit<ResultContent, 'answers'> {
  /** The validated answers. The value of each key of `photos` becomes that photo's attachment id. */
  values: ResultValues;
}

export function submitResult(
  context: UserContext,
  { templateId, templateVersion, values, photos, ...input }: SubmitResultInput,
): Promise<string | null> {
  const storedValues = { ...values };
  const attachments = Object.entries(photos).map(([fieldKey, photo]) => {
    const id = createUuid();
    storedValues[fieldKey] = id;
    return { ...photo, id };
  });
  return saveReport(context, {
    ...input,
    type: 'result',
    attachments,
    insertRecord: (transaction, columns) =>
      insertResult(transaction, {
        ...columns,
        templateId,
        templateVersion,
        valuesJson: JSON.stringify(storedValues),
      }),
  });
}
