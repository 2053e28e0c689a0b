import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { getAttachmentKind } from '@waypost/domain';
import { isStorageFullError } from '../database/storageError';
import type { DisplayedFile } from './useAttachmentUri';
import { useToast } from './useToast';
import { useUserContext } from './useUserContext';

function isPhoto({ mime }: DisplayedFile): boolean {
  return getAttachmentKind(mime) === 'photo';
}

/** Opens a photo among the photos of `files`, and anything else in the system's viewer, after downloading it if needed. */
export function useOpenAttachment(files: DisplayedFile[]) {
  const { services, synchronizer } = useUserContext();
  const navigation = useNavigation();
  const showToast = useToast();

  const opening = useMutation({
    async mutationFn({ id, localPath, mime }: DisplayedFile) {
      const path = id
        ? await synchronizer.downloadAttachment(id, 'original')
        : localPath;
      if (path) {
        await services.files
          .openFile(path, mime)
          .catch(() => showToast('reporting.files.noViewer'));
      }
    },
    onError: error =>
      showToast(
        isStorageFullError(error)
          ? 'reporting.pickProblems.storage_full'
          : 'reporting.files.downloadFailed',
      ),
  });

  function openFile(file: DisplayedFile) {
    if (isPhoto(file)) {
      const photos = files.filter(isPhoto);
      navigation.navigate('PhotoViewer', {
        photos,
        initialIndex: photos.indexOf(file),
      });
    } else if (file.localPath === null && !file.remoteKey) {
      showToast('reporting.files.notUploadedHint');
    } else if (!opening.isPending) {
      opening.mutate(file);
    }
  }

  return {
    openFile,
    downloadingId:
      opening.isPending && opening.variables.localPath === null
        ? opening.variables.id
        : undefined,
  };
}
