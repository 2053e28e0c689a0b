import ImageResizer from '@bam.tech/react-native-image-resizer';
import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createMediaPicker } from './mediaPicker';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({ getFSInfo: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { allFiles: '*/*', images: 'image/*' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const picker = createMediaPicker();
const options = { maxCount: 3, isPhotoOnly: false };
const photo = {
  uri: 'file:///tmp/a.heic',
  fileName: 'well 4.heic',
  mime: 'image/heic',
};

beforeEach(() => jest.clearAllMocks());

describe('camera and gallery', () => {
  it('returns the captured photo', async () => {
    launchCamera.mockResolvedValue({
      assets: [
        { uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpeg' },
      ],
    });
    expect(await picker.pickFiles('photo', options)).toEqual([
      { uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', mime: 'image/jpeg' },
    ]);
  });

  it('names and types a video that has neither', async () => {
    launchCamera.mockResolvedValue({
      assets: [{ uri: 'file:///tmp/a.mp4', duration: 4 }],
    });
    expect(await picker.pickFiles('video', options)).toEqual([
      { uri: 'file:///tmp/a.mp4', fileName: 'a.mp4', mime: 'video/mp4' },
    ]);
  });

  it('returns no files when the user cancels', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });
    expect(await picker.pickFiles('photo', options)).toEqual([]);
  });

  it('rejects when the picker resolves with an error code', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
    await expect(picker.pickFiles('photo', options)).rejects.toThrow(
      'camera_unavailable',
    );
  });

  it('limits the gallery to the remaining count and to photos', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    await picker.pickFiles('gallery', { maxCount: 2, isPhotoOnly: true });
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit: 2, mediaType: 'photo' }),
    );
  });

  it('does not open an unlimited gallery when the count is used up', async () => {
    expect(
      await picker.pickFiles('gallery', { ...options, maxCount: 0 }),
    ).toEqual([]);
    expect(launchImageLibrary).not.toHaveBeenCalled();
  });
});

describe('documents', () => {
  beforeEach(() =>
    pick.mockResolvedValue([{ uri: 'content://1', name: null, type: null }]),
  );

  it('returns a local copy of a document without a name or type', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/1/document' },
    ]);
    expect(await picker.pickFiles('file', options)).toEqual([
      {
        uri: 'file:///cache/1/document',
        fileName: 'document',
        mime: 'application/octet-stream',
      },
    ]);
  });

  it('rejects when a copy fails', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space left' },
    ]);
    await expect(picker.pickFiles('file', options)).rejects.toThrow(
      'No space left',
    );
  });

  it('returns no files when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await picker.pickFiles('file', options)).toEqual([]);
  });
});

describe('compressPhoto', () => {
  beforeEach(() => {
    getFSInfo.mockResolvedValue({ freeSpace: 1e9 });
    ImageResizer.createResizedImage.mockResolvedValue({
      uri: 'file:///cache/b.jpg',
    });
  });

  it('asks for an upright JPEG without metadata that is never enlarged', async () => {
    await picker.compressPhoto(photo, 1920);
    expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
      'file:///tmp/a.heic',
      1920,
      1920,
      'JPEG',
      80,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  it('labels the result as a JPEG', async () => {
    expect(await picker.compressPhoto(photo, 1920)).toEqual({
      uri: 'file:///cache/b.jpg',
      fileName: 'well 4.jpg',
      mime: 'image/jpeg',
    });
  });

  it('does not start with 5 MB free', async () => {
    getFSInfo.mockResolvedValue({ freeSpace: 5e6 });
    await expect(picker.compressPhoto(photo, 1920)).rejects.toThrow('ENOSPC');
    expect(ImageResizer.createResizedImage).not.toHaveBeenCalled();
  });
});
