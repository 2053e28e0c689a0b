import { expect, it } from 'vitest';
import { formatQrPayload, parseQrPayload } from './signIn';

it('reads back a QR payload', () => {
  const credential = {
    serverUrl: 'https://field.example.org:8443',
    qrToken: 'a-B_9',
  };
  expect(parseQrPayload(formatQrPayload(credential))).toEqual(credential);
});

it('refuses the text of another QR code', () => {
  expect(parseQrPayload('https://example.org/menu')).toBeNull();
});
