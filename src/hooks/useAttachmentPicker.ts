import { useRef, useState } from 'react';
import type { ImportedFile } from '../repositories/attachmentRepository';
import {
  pickAttachments,
  type PickProblem,
  type PickRequest,
} from '../usecases/pickAttachments';
import { useUserContext } from './useUserContext';

interface Pick {
  request: PickRequest;
  /** The field whose picker was opened. */
  fieldKey: string;
}

export type AttachmentPicker = ReturnType<typeof useAttachmentPicker>;

/** Opens one picker at a time for a form. */
export function useAttachmentPicker(
  flushDraft: () => Promise<boolean>,
  addFiles: (files: ImportedFile[], fieldKey: string) => void,
) {
  const context = useUserContext();
  const isPickingRef = useRef(false);
  const [lastPick, setLastPick] = useState<
    Pick & { problems: PickProblem[]; isPending: boolean }
  >();

  async function pickFiles(pick: Pick) {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    setLastPick({ ...pick, problems: [], isPending: true });
    // Android may kill the app while the camera is open.
    await flushDraft();
    const { files, problems } = await pickAttachments(context, pick.request);
    if (files.length > 0) {
      addFiles(files, pick.fieldKey);
      await flushDraft();
    }
    isPickingRef.current = false;
    setLastPick({ ...pick, problems, isPending: false });
  }

  return { lastPick, isPicking: lastPick?.isPending ?? false, pickFiles };
}
