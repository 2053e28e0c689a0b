import { describe } from 'vitest';
import { setUpServer } from '../../server/test/support/setUpServer';
import { defineAuthCases } from './authCases';
import { createFakeBackend, createRealBackend } from './backends';
import { defineMediaCases } from './mediaCases';
import { definePullCases } from './pullCases';
import { definePushCases } from './pushCases';
import { signIn } from './requests';

const realServer = await setUpServer();

describe.each([
  ['fake server', createFakeBackend],
  ['real server', () => createRealBackend(realServer)],
])('%s', (_name, createBackend) => {
  async function setUpWorker() {
    const backend = await createBackend();
    return { backend, phone: await signIn(backend, backend.worker) };
  }

  describe('sign-in', () => defineAuthCases(createBackend));
  describe('push', () => definePushCases(setUpWorker));
  describe('pull', () => definePullCases(setUpWorker));
  describe('media', () => defineMediaCases(setUpWorker));
});
