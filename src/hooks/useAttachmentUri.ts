import { useQuery } from '@tanstack/react-query';
import { useNetworkState } from './useNetworkState';
import { useUserContext } from './useUserContext';

/** A saved attachment, or a draft's file, which has no `id`. */
export interface DisplayedFile {
  id?: string;
  fileName: string;
  mime: string;
  localPath: string | null;
  remoteKey?: string | null;
}

/** The URI of a photo, which is downloaded if needed. A reconnect tries a failed download again. */
export function useAttachmentUri(
  { id, localPath, remoteKey }: DisplayedFile,
  size: 'thumbnail' | 'original',
) {
  const { services, synchronizer, user } = useUserContext();
  const { isOnline } = useNetworkState();
  // Without the network the call still finds a file that was downloaded earlier.
  const download = useQuery({
    queryKey: [user.id, 'attachmentPath', id, size, remoteKey, isOnline],
    queryFn: () => (id ? synchronizer.downloadAttachment(id, size) : null),
    enabled: localPath === null && remoteKey !== null,
    staleTime: 'static',
    gcTime: 0,
  });
  const path = localPath ?? download.data;
  return {
    uri: path ? services.files.getUri(path) : null,
    isLoading: download.isLoading,
    retry: download.refetch,
  };
}
