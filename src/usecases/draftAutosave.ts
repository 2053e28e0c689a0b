import { createStore } from 'zustand/vanilla';
import type { Draft } from '../repositories/draftRepository';
import { discardDraft } from './discardDraft';
import { saveDraft } from './saveDraft';
import type { UserContext } from './userContext';

/** Counted from the first unsaved change, so that continuous typing is saved too. */
const AUTOSAVE_DELAY_MS = 1000;

/** Keeps the stored draft in step with one open form. Empty content deletes the stored draft. */
export function createDraftAutosave<Content extends object>(
  context: UserContext,
  draft: Draft<Content>,
  isEmpty: (content: Content) => boolean,
) {
  const { clock, crashReporter } = context.services;
  const status = createStore(() => ({
    savedAt: draft.updatedAt,
    hasFailed: false,
  }));
  let content = draft.content;
  let savedContent = content;
  let isStopped = false;
  let cancelDelay: (() => void) | null = null;
  let lastWrite = Promise.resolve(true);

  async function writeDraft(): Promise<boolean> {
    const nextContent = content;
    if (isStopped || nextContent === savedContent) {
      return true;
    }
    try {
      let savedAt = null;
      if (isEmpty(nextContent)) {
        await discardDraft(context, draft.id);
      } else {
        savedAt = await saveDraft(context, { ...draft, content: nextContent });
      }
      savedContent = nextContent;
      status.setState({ savedAt, hasFailed: false });
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      status.setState({ hasFailed: true });
      return false;
    }
  }

  /** Resolves to whether the content is stored. Never rejects. */
  function flushDraft(): Promise<boolean> {
    cancelDelay?.();
    cancelDelay = null;
    lastWrite = lastWrite.then(writeDraft);
    return lastWrite;
  }

  /** Runs `consumeDraft`. If that deleted the draft, by `isConsumed`, no later autosave recreates it. */
  async function finishDraft<Outcome>(
    consumeDraft: (content: Content) => Promise<Outcome>,
    isConsumed: (outcome: Outcome) => boolean,
  ): Promise<Outcome> {
    await flushDraft();
    isStopped = true;
    try {
      const outcome = await consumeDraft(content);
      isStopped = isConsumed(outcome);
      return outcome;
    } catch (error) {
      isStopped = false;
      throw error;
    }
  }

  return {
    status,
    flushDraft,
    getContent: () => content,
    isStopped: () => isStopped,
    setContent(nextContent: Content) {
      content = nextContent;
      cancelDelay ??= clock.schedule(flushDraft, AUTOSAVE_DELAY_MS);
    },
    finishDraft,
    discardDraft: () =>
      finishDraft(
        () => discardDraft(context, draft.id),
        () => true,
      ),
  };
}
