import ImageResizer from '@bam.tech/react-native-image-resizer';
import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { MediaPicker, PickedFile } from '../mediaPicker';
import { pickDocuments } from './documentPicker';

const JPEG_QUALITY = 80;
const MIN_FREE_BYTES = 10 * 1024 * 1024;

/** Neither system caps a recording by size. These settings keep a typical one under 100 MB. */
function getVideoOptions(): CameraOptions {
  return Platform.OS === 'ios'
    ? { mediaType: 'video', videoQuality: 'medium', durationLimit: 600 }
    : { mediaType: 'video', videoQuality: 'high', durationLimit: 40 };
}

/** The image picker never rejects: it resolves with `errorCode` or `didCancel`. */
function parseResponse({
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): PickedFile[] {
  if (errorCode) {
    throw new Error(
      `The image picker failed with ${errorCode}: ${errorMessage ?? 'no message'}`,
    );
  }
  return assets.map(({ uri, fileName, type, duration }) => {
    if (!uri) {
      throw new Error('The image picker returned an asset without a uri');
    }
    return {
      uri,
      fileName: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
      mime: type ?? (duration === undefined ? 'image/jpeg' : 'video/mp4'),
    };
  });
}

export function createMediaPicker(): MediaPicker {
  return {
    async pickFiles(source, { maxCount, isPhotoOnly }) {
      // A `selectionLimit` of 0 means unlimited.
      if (maxCount < 1) {
        return [];
      }
      switch (source) {
        case 'photo':
          return parseResponse(await launchCamera({ mediaType: 'photo' }));
        case 'video':
          return parseResponse(await launchCamera(getVideoOptions()));
        case 'gallery':
          return parseResponse(
            await launchImageLibrary({
              mediaType: isPhotoOnly ? 'photo' : 'mixed',
              selectionLimit: maxCount,
              // H.264 and JPEG, which the back-office's browsers can show.
              assetRepresentationMode: 'compatible',
            }),
          );
        case 'file':
          return pickDocuments(maxCount, isPhotoOnly);
      }
    },

    async compressPhoto(photo, maxSidePx) {
      // On iOS the resizer crashes the app when it cannot save.
      const { freeSpace } = await getFSInfo();
      if (freeSpace < MIN_FREE_BYTES) {
        throw new Error(
          `ENOSPC: ${freeSpace} bytes are free; compressPhoto needs ${MIN_FREE_BYTES}`,
        );
      }
      // The resizer applies the EXIF orientation itself, and the metadata can hold a position.
      const rotation = 0;
      const keepMetadata = false;
      const { uri } = await ImageResizer.createResizedImage(
        photo.uri,
        maxSidePx,
        maxSidePx,
        'JPEG',
        JPEG_QUALITY,
        rotation,
        null,
        keepMetadata,
        { mode: 'contain', onlyScaleDown: true },
      );
      return {
        uri,
        fileName: `${photo.fileName.replace(/\.[^.]*$/, '')}.jpg`,
        mime: 'image/jpeg',
      };
    },
  };
}
