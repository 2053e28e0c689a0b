import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import type { z } from 'zod';
import { useStore } from 'zustand';
import type { Draft } from '../repositories/draftRepository';
import type { ReportInput } from '../usecases/saveReport';
import type { UserContext } from '../usecases/userContext';
import { useActivity } from './useActivity';
import { useAutosave } from './useAutosave';
import { useToast } from './useToast';
import { useUserAction } from './useUserAction';

interface DraftFormOptions<Content> {
  draft: Draft<Content>;
  isCorrection: boolean;
  /** Each issue's path is the key of a field, and its message the text to show. */
  schema: z.ZodType;
  isEmpty: (content: Content) => boolean;
  saveRecord: (
    context: UserContext,
    input: ReportInput,
    content: Content,
  ) => Promise<string | null>;
}

export type DraftControls = Omit<
  ReturnType<typeof useDraftForm>,
  'content' | 'changeContent'
>;

/** What the update and result forms share: validation, autosave, submitting and discarding. */
export function useDraftForm<Content extends object>({
  draft,
  isCorrection,
  schema,
  isEmpty,
  saveRecord,
}: DraftFormOptions<Content>) {
  const navigation = useNavigation();
  const showToast = useToast();
  const activity = useActivity(draft.activityId).data;
  const autosave = useAutosave(draft, isEmpty);

  const input = {
    activityId: draft.activityId,
    draftId: draft.id,
    correctedRecordId: isCorrection ? draft.id : undefined,
  };
  const submission = useUserAction(
    context =>
      autosave.finishDraft(
        content => saveRecord(context, input, content),
        recordId => recordId !== null,
      ),
    recordId => {
      showToast(
        recordId ? 'common.savedOnPhone' : 'reporting.draft.originalResent',
      );
      if (recordId) {
        navigation.goBack();
      }
    },
  );
  const discarding = useUserAction(autosave.discardDraft, () =>
    navigation.goBack(),
  );

  const listIssues = (content: Content) =>
    schema.safeParse(content).error?.issues ?? [];
  const formik = useFormik({
    initialValues: draft.content,
    validate: content =>
      Object.fromEntries(
        listIssues(content).map(({ path, message }) => [path[0], message]),
      ),
    // A tap that lands while the screen closes must not save a second record.
    onSubmit: async () => autosave.isStopped() || submission.runAction(),
  });

  return {
    ...useStore(autosave.status),
    activity,
    isCorrection,
    isReadOnly: activity === null || activity?.isReadOnly === true,
    content: formik.values,
    /** Keyed by field. Errors appear after the first attempt to submit. */
    errors: new Map(
      formik.submitCount > 0
        ? Object.entries(formik.errors).map(([key, message]) => [
            key,
            String(message),
          ])
        : [],
    ),
    isSubmitting: submission.isPending,
    isFinished: autosave.isStopped,
    flushDraft: autosave.flushDraft,
    discard: () => discarding.runAction(),
    /** Also works after the form has closed, so that an import that ends late reaches the draft. */
    changeContent(getChanges: (content: Content) => Partial<Content>) {
      const content = {
        ...autosave.getContent(),
        ...getChanges(autosave.getContent()),
      };
      autosave.setContent(content);
      void formik.setValues(content);
    },
    /** Resolves to the key of the first invalid field, if there is one. */
    async submit() {
      await formik.submitForm();
      return listIssues(autosave.getContent())[0]?.path[0]?.toString();
    },
  };
}
