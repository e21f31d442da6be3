import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from './test-server.ts';

/** Starts one server for a Vitest file, and resets it before each test. Call it at the top level. */
export async function setUpTestServer(options) {
  const server = await startTestServer(options);
  beforeEach(() => server.reset());
  afterAll(() => server.close());
  return server;
}
