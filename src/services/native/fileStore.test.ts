import fs from 'node:fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  mkdir,
  TemporaryDirectoryPath,
  writeTestFile,
} from '../../../test/phone/support/reactNativeFs';
import { createFileStore } from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/phone/support/reactNativeFs'),
);
jest.mock('react-native-blob-util', () => ({
  ios: { openDocument: jest.fn() },
  android: { actionViewIntent: jest.fn() },
}));

const media = `${DocumentDirectoryPath}/media`;
const files = createFileStore({
  getNow: () => new Date('2026-03-10T12:00:00Z'),
});

function writeFileAt(path, time) {
  writeTestFile(path);
  fs.utimesSync(path, new Date(time), new Date(time));
}

afterEach(() => jest.restoreAllMocks());

it('moves a file whose URI is percent-encoded', async () => {
  writeTestFile(`${CachesDirectoryPath}/forêt 1.pdf`);
  await files.importFile(
    `file://${CachesDirectoryPath}/for%C3%AAt%201.pdf`,
    'user/a.pdf',
  );
  expect(await files.getFileSize('user/a.pdf')).toBe(3);
  expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]);
});

it('excludes the media directory from backups', async () => {
  writeTestFile(`${CachesDirectoryPath}/a`);
  await files.importFile(`file://${CachesDirectoryPath}/a`, 'user/a');
  expect(mkdir).toHaveBeenCalledWith(media, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('replaces an existing file', async () => {
  writeTestFile(`${media}/user/a`, 'old content');
  writeTestFile(`${CachesDirectoryPath}/a`);
  await files.importFile(`file://${CachesDirectoryPath}/a`, 'user/a');
  expect(await files.getFileSize('user/a')).toBe(3);
});

it('treats a missing path as absent, not as an error', async () => {
  expect(await files.getFileSize('user/a')).toBeNull();
  expect(await files.listFiles('user')).toEqual([]);
  await expect(files.deletePath('user')).resolves.toBeUndefined();
});

it('lists only files, by relative path', async () => {
  writeTestFile(`${media}/user/a.jpg`);
  writeTestFile(`${media}/user/nested/b.jpg`);
  expect(await files.listFiles('user')).toEqual([
    { path: 'user/a.jpg', bytes: 3 },
  ]);
});

it('hashes with SHA-256', async () => {
  writeTestFile(`${media}/user/a`);
  expect(await files.calculateSha256('user/a')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('reports the free space, for the warning before a capture', async () => {
  expect(await files.getFreeBytes()).toBe(5_000_000);
});

it('deletes old picker copies, and keeps recent ones and other caches', async () => {
  writeFileAt(
    `${CachesDirectoryPath}/rn_image_picker_lib_temp_1.jpg`,
    '2026-03-10T10:00:00Z',
  );
  writeFileAt(
    `${CachesDirectoryPath}/0B9F6C0E-1111-4222-8333-444455556666.jpg`,
    '2026-03-10T10:00:00Z',
  );
  writeFileAt(`${TemporaryDirectoryPath}/video.mov`, '2026-03-10T10:00:00Z');
  writeFileAt(
    `${CachesDirectoryPath}/rn_image_picker_lib_temp_2.jpg`,
    '2026-03-10T11:59:00Z',
  );
  writeFileAt(`${CachesDirectoryPath}/http-cache`, '2026-03-10T10:00:00Z');
  await files.deleteTemporaryFiles();
  expect(fs.readdirSync(CachesDirectoryPath)).toEqual([
    'http-cache',
    'rn_image_picker_lib_temp_2.jpg',
  ]);
  expect(fs.readdirSync(TemporaryDirectoryPath)).toEqual([]);
});

it('opens a file by its plain path on iOS', async () => {
  await files.openFile('user/a.pdf', 'application/pdf');
  expect(BlobUtil.ios.openDocument).toHaveBeenCalledWith(`${media}/user/a.pdf`);
});

it('opens a file with its type on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await files.openFile('user/a.pdf', 'application/pdf');
  expect(BlobUtil.android.actionViewIntent).toHaveBeenCalledWith(
    `${media}/user/a.pdf`,
    'application/pdf',
  );
});
