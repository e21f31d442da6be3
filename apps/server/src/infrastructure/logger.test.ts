import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/harness/vitest-server.ts';
import { describeError } from './logger.ts';

const server = await setUpTestServer();

test.each([
  '/businesses/search?query=secret&lat=51.515&lng=-0.072',
  '/businesses/nearby?lat=secret',
  '/merchant-codes/secret',
  '/secret',
])('the log entry of GET %s holds nothing of the URL or the headers', async (path) => {
  const response = await fetch(server.apiUrl + path, { headers: { authorization: 'Bearer secret' } });

  await expect.poll(() => server.logLines.join('')).toContain(response.headers.get('x-request-id'));
  expect(server.logLines.join('')).not.toMatch(/secret|51\.515/);
});

test('a database error is described by its code, without the value that it quotes', async () => {
  const error = await server.database.raw('select ?::uuid', ['secret\n    at secret']).catch((reason) => reason);

  const description = JSON.stringify(describeError(error));

  expect(description).toContain('"code":"22P02"');
  expect(description).not.toContain('secret');
});
