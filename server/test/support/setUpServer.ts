import { afterAll, afterEach } from 'vitest';
import { startTestServer } from './testServer';

/** One server per test file. Tests stay independent by creating an organisation each. */
export async function setUpServer(environment = {}) {
  const server = await startTestServer(environment);
  afterEach(server.clock.reset);
  afterAll(server.stop);
  return server;
}
