import { MAX_UPDATE_BODY_LENGTH } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { UpdateContent } from '../repositories/draftRepository';
import { createUpdate } from '../usecases/createUpdate';
import type { OpenedUpdate } from '../usecases/openDraft';
import { useActivity } from './useActivity';
import { useAttachmentPicker } from './useAttachmentPicker';
import { useDraftForm } from './useDraftForm';
import { usePosition } from './usePosition';
import { useTemplateText } from './useTemplateText';

function isEmpty({
  body,
  files,
}: Pick<UpdateContent, 'body'> & { files: unknown[] }): boolean {
  return body.trim() === '' && files.length === 0;
}

export function useUpdateForm({
  draft,
  isCorrection,
  template,
  originalPosition,
}: OpenedUpdate) {
  const { t } = useTranslation();
  const declarationText = useTemplateText().getDeclaration(template);
  const isActivityOpen =
    useActivity(draft.activityId).data?.isReadOnly === false;
  // A correction keeps the place where the original was made.
  const position = usePosition(isActivityOpen && !isCorrection);

  const schema = z
    .object({
      body: z.string().max(
        MAX_UPDATE_BODY_LENGTH,
        t('reporting.answerErrors.too_long', {
          limit: MAX_UPDATE_BODY_LENGTH,
        }),
      ),
      files: z.array(z.unknown()),
    })
    .refine(content => !isEmpty(content), {
      path: ['body'],
      error: t('reporting.update.empty'),
    });

  const form = useDraftForm({
    draft,
    isCorrection,
    schema,
    isEmpty,
    saveRecord: (context, input, content) =>
      createUpdate(context, {
        ...input,
        ...content,
        declarationText,
        position: position ?? originalPosition,
      }),
  });
  const picker = useAttachmentPicker(form.flushDraft, newFiles =>
    form.changeContent(({ files }) => ({ files: [...files, ...newFiles] })),
  );

  return { form, picker, position, declarationText };
}
