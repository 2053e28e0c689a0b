import { useSessionStorage } from '@mantine/hooks';
import type { Schemas } from '../../../api/client';
import { useSignedInUser } from '../../../shell/useSignedInUser';
import type { Period } from '../periods';

/** The selected photo ids of each selected update, by update id. */
type Selection = Record<string, string[]>;

const EMPTY_SELECTION: Selection = {};

export type ReportDraft = ReturnType<typeof useReportDraft>;

/** Keeps the summary per project, and the selection per project and period, until the browser tab closes. */
export function useReportDraft(
  projectId: string | undefined,
  { from, to }: Period,
) {
  const keyPrefix = `report:${useSignedInUser().id}:${projectId}`;
  const [summary, setSummary] = useSessionStorage({
    key: `${keyPrefix}:summary`,
    defaultValue: '',
    getInitialValueInEffect: false,
  });
  const [selection, setSelection] = useSessionStorage({
    key: `${keyPrefix}:selection:${from}:${to}`,
    defaultValue: EMPTY_SELECTION,
    getInitialValueInEffect: false,
  });
  const photoIds = Object.values(selection).flat();

  /** Selecting an update also selects its photos, as far as `maxPhotoCount` allows. */
  function toggleUpdate(
    update: Schemas['ReportUpdate'],
    maxPhotoCount: number,
  ) {
    const { [update.id]: selectedPhotoIds, ...others } = selection;
    setSelection(
      selectedPhotoIds
        ? others
        : {
            ...others,
            [update.id]: update.photoIds.slice(
              0,
              maxPhotoCount - photoIds.length,
            ),
          },
    );
  }

  /** Selecting a photo also selects its update. */
  function togglePhoto(updateId: string, photoId: string) {
    const ids = selection[updateId] ?? [];
    setSelection({
      ...selection,
      [updateId]: ids.includes(photoId)
        ? ids.filter(id => id !== photoId)
        : [...ids, photoId],
    });
  }

  return {
    summary,
    setSummary,
    updateIds: Object.keys(selection),
    photoIds,
    toggleUpdate,
    togglePhoto,
    clearSelection: () => setSelection(EMPTY_SELECTION),
  };
}
