import { getAttachmentKind } from '@waypost/domain';

export function isWaitingForWifi(
  upload: { mime: string; isCellularAllowed: number },
  { isVideoWifiOnly, isWifi }: { isVideoWifiOnly: boolean; isWifi: boolean },
): boolean {
  return (
    getAttachmentKind(upload.mime) === 'video' &&
    !upload.isCellularAllowed &&
    isVideoWifiOnly &&
    !isWifi
  );
}
