import { expect, it } from 'vitest';
import { validateAttachmentSize } from './attachments';

it.each([
  ['video/mp4', 104_857_600, null],
  ['video/mp4', 104_857_601, 'file_too_large'],
  ['application/pdf', 26_214_400, null],
  ['application/pdf', 26_214_401, 'file_too_large'],
  ['image/jpeg', 0, 'file_empty'],
])('validates %s of %d bytes as %s', (mime, bytes, expectedError) => {
  expect(validateAttachmentSize({ mime, bytes })).toBe(expectedError);
});
