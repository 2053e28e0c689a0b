import fs from 'node:fs';
import BlobUtil from 'react-native-blob-util';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  writeTestFile,
} from '../../../test/phone/support/reactNativeFs';
import { createFileTransfer } from './fileTransfer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/phone/support/reactNativeFs'),
);
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  fs: {
    async slice(source, target, start, end) {
      const { readFileSync, writeFileSync } = require('node:fs');
      writeFileSync(target, readFileSync(source).subarray(start, end));
    },
  },
}));

const media = `${DocumentDirectoryPath}/media`;
const transfer = createFileTransfer();

function createRequest(overrides = {}) {
  return {
    url: 'https://waypost.test/media',
    headers: { Authorization: 'Bearer token' },
    path: 'user/a',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    fields: { id: '1' },
    mime: 'image/jpeg',
    ...overrides,
  };
}

/** `respond` receives the options and arguments of each request. */
function mockServer(respond) {
  const handleRequest = jest.fn(respond);
  BlobUtil.config.mockImplementation(options => ({
    fetch(method, url, headers, body) {
      let cancel;
      const task = new Promise((resolve, reject) => {
        cancel = () => reject(new Error('canceled'));
        Promise.resolve()
          .then(() => handleRequest({ options, method, url, headers, body }))
          .then(
            info => resolve({ info: () => info, text: () => info.body }),
            reject,
          );
      });
      const reportProgress = (_options, callback) => {
        callback(4, 10);
        return task;
      };
      return Object.assign(task, {
        cancel,
        progress: reportProgress,
        uploadProgress: reportProgress,
      });
    },
  }));
  return handleRequest;
}

beforeEach(() => writeTestFile(`${media}/user/a`, '0123456789'));

it('posts the fields before the file, and follows no redirect', async () => {
  const server = mockServer(() => ({ status: 201 }));
  await transfer.uploadMultipart(createRequest());
  expect(server).toHaveBeenCalledWith({
    options: { followRedirect: false },
    method: 'POST',
    url: 'https://waypost.test/media',
    headers: {
      Authorization: 'Bearer token',
      'Content-Type': 'multipart/form-data',
    },
    body: [
      { name: 'id', data: '1' },
      {
        name: 'file',
        filename: 'upload',
        type: 'image/jpeg',
        data: `ReactNativeBlobUtil-file://${media}/user/a`,
      },
    ],
  });
});

it('resolves a refusal, with lower-case header names', async () => {
  mockServer(() => ({
    status: 429,
    headers: { 'Retry-After': '30' },
    body: '{}',
  }));
  expect(await transfer.uploadMultipart(createRequest())).toEqual({
    status: 429,
    headers: { 'retry-after': '30' },
    body: '{}',
  });
});

it('rejects a response without a status', async () => {
  mockServer(() => ({ body: '' }));
  await expect(transfer.uploadMultipart(createRequest())).rejects.toThrow(
    'without an HTTP status',
  );
});

it('reports the bytes sent', async () => {
  mockServer(() => ({ status: 201 }));
  const request = createRequest();
  await transfer.uploadMultipart(request);
  expect(request.onProgress.mock.calls).toEqual([[4]]);
});

it('sends nothing for a missing file', async () => {
  const server = mockServer(() => ({ status: 201 }));
  await expect(
    transfer.uploadMultipart(createRequest({ path: 'user/b' })),
  ).rejects.toThrow('ENOENT');
  expect(server).not.toHaveBeenCalled();
});

it('cancels a hanging upload when the signal aborts', async () => {
  const controller = new AbortController();
  mockServer(() => new Promise(() => controller.abort()));
  await expect(
    transfer.uploadMultipart(createRequest({ signal: controller.signal })),
  ).rejects.toThrow('canceled');
});

it('starts nothing with an aborted signal', async () => {
  const controller = new AbortController();
  controller.abort();
  const server = mockServer(() => ({ status: 201 }));
  await expect(
    transfer.uploadMultipart(createRequest({ signal: controller.signal })),
  ).rejects.toThrow('aborted');
  expect(server).not.toHaveBeenCalled();
});

it('patches only the requested bytes', async () => {
  mockServer(({ method, body }) => ({
    status: 204,
    body: `${method} ${fs.readFileSync(body.split('://')[1])}`,
  }));
  const response = await transfer.uploadSlice(
    createRequest({ start: 6, end: 9 }),
  );
  expect(response.body).toBe('PATCH 678');
});

it('deletes the slice after a network failure', async () => {
  mockServer(() => Promise.reject(new Error('Connection reset')));
  await expect(
    transfer.uploadSlice(createRequest({ start: 0, end: 5 })),
  ).rejects.toThrow('Connection reset');
  expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]);
});

it('refuses to send an incomplete slice', async () => {
  await expect(
    transfer.uploadSlice(createRequest({ start: 8, end: 12 })),
  ).rejects.toThrow('has 2 bytes');
});

it.each([
  [200, ['a', 'b']],
  [404, ['a']],
])(
  'after a download with status %d, holds the files %j',
  async (status, expectedNames) => {
    mockServer(({ options }) => {
      writeTestFile(options.path);
      return { status };
    });
    expect(
      await transfer.downloadFile(createRequest({ path: 'user/b' })),
    ).toEqual({ status });
    expect(fs.readdirSync(`${media}/user`)).toEqual(expectedNames);
  },
);

it('keeps nothing of an interrupted download', async () => {
  mockServer(({ options }) => {
    writeTestFile(options.path);
    throw new Error('Download interrupted.');
  });
  await expect(
    transfer.downloadFile(createRequest({ path: 'user/b' })),
  ).rejects.toThrow('interrupted');
  expect(fs.readdirSync(`${media}/user`)).toEqual(['a']);
  expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]);
});
