import { v4 as createUuid } from 'uuid';
import type { UpdateContent } from '../repositories/draftRepository';
import { insertUpdate } from '../repositories/updateRepository';
import { saveReport, type ReportInput } from './saveReport';
import type { UserContext } from './userContext';

export interface CreateUpdateInput extends ReportInput, UpdateContent {
  /** The declaration as it was displayed. */
  declarationText: string | null;
  position: { lat: number; lng: number } | null;
}

export function createUpdate(
  context: UserContext,
  {
    body,
    files,
    isDeclarationAccepted,
    declarationText,
    position,
    ...input
  }: CreateUpdateInput,
): Promise<string | null> {
  const attachments = files.map(file => ({ ...file, id: createUuid() }));
  return saveReport(context, {
    ...input,
    type: 'update',
    attachments,
    insertRecord: (transaction, columns) =>
      insertUpdate(transaction, {
        ...columns,
        body: body.trim(),
        attachmentIdsJson: JSON.stringify(attachments.map(({ id }) => id)),
        declarationAccepted:
          isDeclarationAccepted && declarationText !== null ? 1 : 0,
        declarationText,
        lat: position?.lat ?? null,
        lng: position?.lng ?? null,
      }),
  });
}
