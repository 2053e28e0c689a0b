import {
  listBlockedDrafts,
  listQueuedFiles,
  listQueuedRecords,
  type BlockedDraft,
  type QueuedFile,
  type QueuedRecord,
} from '../repositories/queueRepository';
import { discardDraft } from '../usecases/discardDraft';
import { discardRecord } from '../usecases/discardRecord';
import { discardUpload } from '../usecases/discardUpload';
import type { UserContext } from '../usecases/userContext';
import { useToast } from './useToast';
import { useUserAction } from './useUserAction';
import { useUserQuery } from './useUserQuery';

export type QueueItem =
  | ({ kind: 'record' } & QueuedRecord)
  | ({ kind: 'file' } & QueuedFile)
  | ({ kind: 'draft' } & BlockedDraft);

async function listSections({ database }: UserContext) {
  const [records, files, drafts] = await Promise.all([
    listQueuedRecords(database),
    listQueuedFiles(database),
    listBlockedDrafts(database),
  ]);
  const items = [
    ...records.map(record => ({ ...record, kind: 'record' as const })),
    ...files.map(file => ({ ...file, kind: 'file' as const })),
  ];
  const sections: {
    key: 'failed' | 'waiting' | 'drafts';
    data: QueueItem[];
  }[] = [
    { key: 'failed', data: items.filter(item => item.failureCause !== null) },
    { key: 'waiting', data: items.filter(item => item.failureCause === null) },
    { key: 'drafts', data: drafts.map(draft => ({ ...draft, kind: 'draft' })) },
  ];
  return sections.filter(({ data }) => data.length > 0);
}

/** Resolves to false when a record was requeued while its confirmation was open. */
async function discardItem(
  context: UserContext,
  { kind, id }: QueueItem,
): Promise<boolean> {
  if (kind === 'record') {
    return discardRecord(context, id);
  }
  await (kind === 'file' ? discardUpload : discardDraft)(context, id);
  return true;
}

export function useSyncCenter() {
  const showToast = useToast();
  return {
    query: useUserQuery(['syncCenter'], listSections),
    manualSync: useUserAction(({ synchronizer }) => synchronizer.syncNow()),
    discard: useUserAction(discardItem, isDiscarded =>
      showToast(isDiscarded ? 'sync.discarded' : 'sync.notDiscarded'),
    ).runAction,
  };
}
