import type { MediaPicker, PickedFile } from '../../src/services/mediaPicker';
import { drawScene } from '../demo/drawScene';

function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    fileName: file.name,
    mime: file.type || 'application/octet-stream',
  };
}

function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: maxCount > 1,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function compressPhoto(
  photo: PickedFile,
  maxSidePx: number,
): Promise<PickedFile> {
  const image = Object.assign(new Image(), { src: photo.uri });
  await image.decode();
  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return toPickedFile(
    new File([blob], photo.fileName.replace(/\.\w+$/, '.jpg'), {
      type: blob.type,
    }),
  );
}

/** The camera draws a picture; every other source opens the browser's file dialog. */
export function createBrowserMediaPicker(): MediaPicker {
  let photoCount = 0;
  return {
    compressPhoto,
    async pickFiles(source, { maxCount, isPhotoOnly }) {
      if (source === 'photo') {
        return [
          toPickedFile(
            new File([drawScene(photoCount++)], `photo-${photoCount}.svg`, {
              type: 'image/svg+xml',
            }),
          ),
        ];
      }
      const acceptedTypes = {
        video: 'video/*',
        gallery: isPhotoOnly ? 'image/*' : 'image/*,video/*',
        file: '',
      };
      return (await chooseFiles(acceptedTypes[source], maxCount)).map(
        toPickedFile,
      );
    },
  };
}
