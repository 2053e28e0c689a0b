import {
  listVisibleFields,
  MAX_TEXT_ANSWER_LENGTH,
  validateResultInput,
  type AnswerError,
  type TemplateField,
} from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ResultContent } from '../repositories/draftRepository';
import { countOwnResults } from '../repositories/resultRepository';
import type { OpenedResult } from '../usecases/openDraft';
import { submitResult } from '../usecases/submitResult';
import { useAttachmentPicker } from './useAttachmentPicker';
import { useDraftForm } from './useDraftForm';
import { useLocale } from './useLocale';
import { useUserQuery } from './useUserQuery';

/** The non-blank answers. A photo's path stands for the attachment id that it gets on submitting. */
function getAnswers({
  answers,
  photos,
}: ResultContent): Record<string, string> {
  return Object.fromEntries(
    [
      ...Object.entries(answers).map(([key, text]) => [key, text.trim()]),
      ...Object.entries(photos).map(([key, { localPath }]) => [key, localPath]),
    ].filter(([, text]) => text !== ''),
  );
}

function getViolatedLimit(
  { minimum, maximum = Infinity }: TemplateField,
  error: AnswerError,
) {
  if (error === 'too_long') {
    return Math.min(maximum, MAX_TEXT_ANSWER_LENGTH);
  }
  return error === 'above_maximum' ? maximum : minimum;
}

export function useResultForm({
  draft,
  isCorrection,
  template: { fields },
}: OpenedResult) {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const validateContent = (content: ResultContent) =>
    validateResultInput(fields, getAnswers(content), locale);

  const schema = z
    .custom<ResultContent>()
    .superRefine((content, { addIssue }) => {
      const errors = new Map(Object.entries(validateContent(content).errors));
      for (const field of fields) {
        const error = errors.get(field.key);
        if (error) {
          const message =
            error === 'required'
              ? t(`reporting.required.${field.type}`)
              : t(`reporting.answerErrors.${error}`, {
                  limit: getViolatedLimit(field, error),
                });
          addIssue({ code: 'custom', path: [field.key], message });
        }
      }
    });

  const form = useDraftForm({
    draft,
    isCorrection,
    schema,
    isEmpty: content => Object.keys(getAnswers(content)).length === 0,
    saveRecord(context, input, content) {
      const { values } = validateContent(content);
      const photos = Object.fromEntries(
        Object.entries(content.photos).filter(([key]) =>
          Object.hasOwn(values, key),
        ),
      );
      return submitResult(context, { ...input, ...content, values, photos });
    },
  });
  const picker = useAttachmentPicker(form.flushDraft, ([photo], key) =>
    form.changeContent(({ photos }) =>
      photo ? { photos: { ...photos, [key]: photo } } : {},
    ),
  );
  const ownResultCount = useUserQuery(
    ['ownResultCount', draft.activityId],
    ({ database, user }) =>
      countOwnResults(database, draft.activityId, user.id),
  ).data;

  const answers = getAnswers(form.content);
  const visibleFields = listVisibleFields(fields, answers);
  return {
    form,
    picker,
    answers,
    visibleFields,
    answeredCount: visibleFields.filter(({ key }) =>
      Object.hasOwn(answers, key),
    ).length,
    teamResultCount:
      (form.activity?.otherUserResultCount ?? 0) + (ownResultCount ?? 0),
    setAnswer: (key: string, text: string) =>
      form.changeContent(content => ({
        answers: { ...content.answers, [key]: text },
      })),
    removePhoto: (removedKey: string) =>
      form.changeContent(({ photos }) => ({
        photos: Object.fromEntries(
          Object.entries(photos).filter(([key]) => key !== removedKey),
        ),
      })),
  };
}
