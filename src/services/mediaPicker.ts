export type MediaSource = 'photo' | 'video' | 'gallery' | 'file';

export interface PickedFile {
  /** A temporary file, to be moved with `FileStore.importFile`. */
  uri: string;
  fileName: string;
  mime: string;
}

export interface MediaPicker {
  /** Resolves to no files when the user cancels. `photo` and `video` need the camera permission. */
  pickFiles: (
    source: MediaSource,
    options: { maxCount: number; isPhotoOnly: boolean },
  ) => Promise<PickedFile[]>;
  /** Re-encodes as an upright JPEG without EXIF data, scaled down to `maxSidePx` but never up. */
  compressPhoto: (photo: PickedFile, maxSidePx: number) => Promise<PickedFile>;
}
