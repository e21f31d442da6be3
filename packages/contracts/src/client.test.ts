import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { createApiClient } from './client.ts';

test.each([
  ['JSON', (client, request) => client.request(z.object({}), request)],
  ['text', (client, request) => client.requestText(request)],
  ['blob', (client, request) => client.requestBlob(request)],
])('a %s body that stalls after its headers times out as network_error', async (_format, sendRequest) => {
  const server = createServer((_request, response) => response.write('{')).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const client = createApiClient({ baseUrl: `http://127.0.0.1:${server.address().port}` });

  const result = sendRequest(client, { method: 'GET', path: '/', timeoutMs: 200 });

  await expect(result).rejects.toMatchObject({ code: 'network_error' });
});
