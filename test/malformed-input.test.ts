import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { IMPORT_OUTCOMES } from '@halal/contracts/admin-imports';
import { ImportFileError } from '@halal/server/features/imports/reading/source-file';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { importContent } from './factories/imports.ts';
import { startTestServer } from './harness/test-server.ts';
import { createFixtures } from './malformed-input/fixtures.ts';
import { checkMutations, toJson, toText } from './malformed-input/mutations.ts';
import { sendRequest } from './malformed-input/send-request.ts';
import { saveSnapshot } from './malformed-input/snapshot.ts';
import { buildValidRequests } from './malformed-input/valid-requests.ts';
import { ADMIN_ROUTES, MEMBER_ROUTES, PRIVATE_ROUTES, PUBLIC_ROUTES, SIGNED_ROUTES } from './route-access-table.ts';

const ROUTES = [...PUBLIC_ROUTES, ...SIGNED_ROUTES, ...MEMBER_ROUTES, ...PRIVATE_ROUTES, ...ADMIN_ROUTES];

const server = await startTestServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });
afterAll(() => server.close());

const fixtures = await createFixtures(server);
const knownIds = Object.values({ ...fixtures.ownerIds, ...fixtures.adminIds });
const restoreSnapshot = await saveSnapshot(server.database);

/** Undoes what the request changed, so that the next one meets the same resources and unused rate limits. */
async function sendAndUndo(route, request) {
  const response = await sendRequest(server, route, request);
  const isRefusedByParser = response.text.includes('"invalid_request"');
  if (!route.startsWith('GET') && !isRefusedByParser) await restoreSnapshot();
  return response;
}

function sendRawBody(path, contentType, body) {
  const headers = { authorization: `Bearer ${fixtures.admin.token}`, 'content-type': contentType };
  return fetch(server.apiUrl + path, { method: 'POST', headers, body });
}

describe.each(ROUTES)('%s', (route) => {
  const validRequests = buildValidRequests(server, fixtures, route);

  test('accepts the request that the mutations start from', async () => {
    for (const request of validRequests) {
      // A decision without a body, such as a restore, finds its resource but may refuse its state.
      const expectedStatuses = [200, 201, 202, 204, ...(request.body ? [] : [409])];
      expect(await sendAndUndo(route, request)).toMatchObject({ status: expect.toBeOneOf(expectedStatuses) });
    }
  });

  test('never answers 5xx when one field is malformed', async () => {
    const options = { runsPerField: 2, knownIds, containerKeys: ['parameters', 'query', 'headers', 'form'] };
    for (const validRequest of validRequests) {
      await checkMutations(validRequest, options, async (request) => {
        expect((await sendAndUndo(route, request)).status).toBeLessThan(500);
      });
    }
  });
});

describe('transport', () => {
  beforeEach(async () => {
    await restoreSnapshot();
  });

  test.each([
    ['truncated JSON', 'application/json', '{"email":'],
    ['bytes that are not UTF-8', 'application/json', Buffer.from([0xff, 0xfe, 0x00])],
    ['deeply nested JSON', 'application/json', `{"email":${'['.repeat(20_000)}${']'.repeat(20_000)}}`],
    ['a form instead of JSON', 'application/x-www-form-urlencoded', 'email=a@example.com'],
  ])('%s answers 400', async (_title, contentType, body) => {
    expect((await sendRawBody('/auth/code', contentType, body)).status).toBe(400);
  });

  test.each(['/businesses/%E0%A4%A', '/businesses/search?query=a&query=b', '/causes?cursor=%00'])(
    'GET %s answers 400',
    async (path) => {
      expect((await fetch(server.apiUrl + path)).status).toBe(400);
    },
  );

  test.each(['/uploads', '/admin/api/imports'])('POST %s refuses a truncated multipart body', async (path) => {
    const body = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nname\r\n--b--';
    const property = fc.asyncProperty(fc.nat(body.length - 3), async (length) => {
      expect((await sendRawBody(path, 'multipart/form-data; boundary=b', body.slice(0, length))).status).toBe(400);
    });

    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe('importer', () => {
  const ROW = {
    id: 'node/1',
    name: 'Cedar Cafe',
    lat: 51.6,
    lng: -0.07,
    category: 'cafe',
    cuisine: 'turkish',
    halal: 'certified',
    certifier: 'Board',
    certificate_number: 'A1',
    expires: '2099-01-01',
    alcohol: 'no',
    checked_on: '2020-01-01',
    address: '1 Sample Road',
    phone: '+44 20 7946 0000',
    website: 'example.com',
    hours: 'Mo-Fr 09:00-17:00',
  };
  const { lat, lng, ...properties } = ROW;
  const DOCUMENT = { features: [{ type: 'Feature', geometry: { coordinates: [lng, lat] }, properties }] };

  /** Returns the outcome of the last row, or `fileRefused`. Rejects with any error that is not meant for the operator. */
  async function importAndUndo(content) {
    try {
      return (await importContent(server, content)).results.at(-1)?.outcome;
    } catch (error) {
      if (error instanceof ImportFileError) return 'fileRefused';
      throw error;
    } finally {
      await restoreSnapshot();
    }
  }

  test('a malformed CSV cell does not stop the next row', async () => {
    const nextRow = { ...ROW, id: 'node/2', name: 'Fig Bakery', lat: 40 };
    await checkMutations(ROW, { runsPerField: 4 }, async (row) => {
      const cellRows = [Object.keys(ROW), ...[row, nextRow].map((cells) => Object.values(cells).map(toText))];
      const content = Papa.unparse(cellRows);

      // A NUL character marks a file as binary or UTF-16.
      expect(await importAndUndo(content)).toBeOneOf(content.includes('\0') ? ['created', 'fileRefused'] : ['created']);
    });
  });

  test('malformed GeoJSON gets an outcome for each feature or a refusal', async () => {
    await checkMutations(DOCUMENT, { runsPerField: 2 }, async (document) => {
      expect(await importAndUndo(toJson(document))).toBeOneOf([...IMPORT_OUTCOMES, 'fileRefused']);
    });
  });

  test('random bytes are refused', async () => {
    const property = fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (bytes) => {
      await expect(importContent(server, Buffer.from(bytes))).rejects.toThrow(ImportFileError);
    });

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe('limits', () => {
  beforeEach(async () => {
    await restoreSnapshot();
  });

  function sendWithInputs(route, inputs) {
    return sendRequest(server, route, { ...buildValidRequests(server, fixtures, route)[0], ...inputs });
  }

  test.each(['POST /feedback', 'POST /callbacks/payments'])('%s refuses a body above 100 kB', async (route) => {
    const response = await sendWithInputs(route, { body: { message: 'x'.repeat(100_000) } });

    expect(response).toEqual({ status: 413, text: expect.stringContaining('limit of 100000 bytes') });
  });

  test.each([
    ['/uploads', 10_000_000],
    ['/admin/api/imports', 100_000_000],
  ])('POST %s refuses a file above %i bytes before it is sent', async (path, maxBytes) => {
    const headers = {
      authorization: `Bearer ${fixtures.admin.token}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': 2 * maxBytes,
    };
    const request = createHttpRequest(server.apiUrl + path, { method: 'POST', headers });
    request.flushHeaders();

    const [response] = await once(request, 'response');
    const { error } = await json(response);
    request.destroy();

    expect(error).toEqual({ code: 'file_too_large', message: `file exceeds the limit of ${maxBytes} bytes` });
  });

  test.each([
    ['GET /businesses/search', 'query'],
    ['GET /places/cities', 'query'],
    ['GET /admin/api/businesses', 'search'],
    ['GET /admin/api/transactions', 'search'],
  ])('%s refuses a %s above 100 characters', async (route, parameterName) => {
    const response = await sendWithInputs(route, { query: { [parameterName]: 'x'.repeat(101) } });

    expect(response).toEqual({ status: 400, text: expect.stringContaining('100 characters') });
  });

  test('a sync batch above 500 changes is refused', async () => {
    const deviceTime = server.clock.now().toISOString();
    const changes = Array(501).fill({
      businessId: fixtures.adminIds.businessId,
      updatedAt: deviceTime,
      favorite: true,
    });

    const response = await sendWithInputs('POST /saved-places/sync', { body: { deviceTime, changes } });

    expect(response).toEqual({ status: 400, text: expect.stringContaining('at most 500 changes') });
  });
});
