import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { Agent, request as createHttpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { afterAll, expect, test, vi } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../dev/databases.ts';
import { LOCAL_SETTINGS } from '../dev/local-stack.ts';
import { createTestDatabaseUrl } from './harness/template-database.ts';

const REPOSITORY_URL = new URL('..', import.meta.url).href;
const MAIN_PATH = fileURLToPath(new URL('apps/server/src/main.ts', REPOSITORY_URL));
const WAIT_OPTIONS = { timeout: 90_000 };

/** Prints a log entry for each module that the process loads. */
const MODULE_LOGGER_SOURCE = `
  import { registerHooks } from 'node:module';
  registerHooks({
    load(url, context, loadNext) {
      if (!url.includes('/node_modules/')) console.log(JSON.stringify({ moduleUrl: url }));
      return loadNext(url, context);
    },
  });`;

// No test here sends mail or charges, so nothing connects to these two addresses.
const SETTINGS = {
  ...LOCAL_SETTINGS,
  DATABASE_URL: createTestDatabaseUrl(),
  PORT: '0',
  UPLOAD_DIRECTORY: tmpdir(),
  SMTP_URL: 'smtp://mail.invalid',
  PAYMENT_BACKEND_URL: 'https://payments.invalid',
};

const childProcesses = [];

async function startInstance(settings) {
  const moduleLoggerUrl = `data:text/javascript,${encodeURIComponent(MODULE_LOGGER_SOURCE)}`;
  const child = spawn(process.execPath, ['--import', moduleLoggerUrl, MAIN_PATH], {
    env: { ...SETTINGS, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  childProcesses.push(child);
  const logEntries = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));

  const { port } = await vi.waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`main.ts exited with status ${child.exitCode}`);
    return logEntries.find(({ msg }) => msg === 'Server started');
  }, WAIT_OPTIONS);
  return { child, logEntries, url: `http://127.0.0.1:${port}` };
}

afterAll(async () => {
  for (const child of childProcesses) child.kill('SIGKILL');
  await dropDatabase(SETTINGS.DATABASE_URL);
});

await createDatabaseIfMissing(SETTINGS.DATABASE_URL);
const [directInstance, proxiedInstance] = await Promise.all([
  startInstance(),
  startInstance({ TRUSTED_PROXY_COUNT: '1' }),
]);

/** Uses up the 20 failures of one address and IP address, and returns the status of an attempt from another. */
async function getStatusFromSecondForwardedAddress(instance, email) {
  const sendWrongCode = (ipAddress) =>
    fetch(`${instance.url}/auth/verify`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': ipAddress },
      body: JSON.stringify({ email, code: '000000' }),
    });
  await Promise.all(Array.from({ length: 20 }, () => sendWrongCode('192.0.2.1')));
  return (await sendWrongCode('192.0.2.2')).status;
}

test('instances that start together on an empty database both become ready', async () => {
  const responses = await Promise.all([directInstance, proxiedInstance].map(({ url }) => fetch(`${url}/health`)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

test('the server loads only its own modules and those of packages/', () => {
  const moduleUrls = directInstance.logEntries
    .map(({ moduleUrl }) => moduleUrl)
    .filter((url) => url?.startsWith('file:'));
  const directories = moduleUrls.map((url) => url.replace(REPOSITORY_URL, '').split('/').slice(0, 2).join('/'));

  expect(new Set(directories)).toEqual(new Set(['apps/server', 'packages/contracts', 'packages/domain']));
});

test('a missing setting exits with status 1 and one line', () => {
  const env = { ...SETTINGS, SECRET_KEY: undefined };

  const result = spawnSync(process.execPath, [MAIN_PATH], { env, encoding: 'utf8' });

  expect(result).toMatchObject({ status: 1, stdout: '', stderr: 'Invalid settings: SECRET_KEY is not set.\n' });
});

test("a response's x-request-id finds its log entry", async () => {
  const requestId = (await fetch(`${directInstance.url}/health/live`)).headers.get('x-request-id');

  const entry = await vi.waitUntil(
    () => directInstance.logEntries.find((candidate) => candidate.requestId === requestId),
    WAIT_OPTIONS,
  );

  expect(entry).toMatchObject({ method: 'GET', route: '/health/live', status: 200 });
});

test('X-Forwarded-For is ignored by default', async () => {
  expect(await getStatusFromSecondForwardedAddress(directInstance, 'first@example.com')).toBe(429);
});

test('TRUSTED_PROXY_COUNT makes rate limits count each forwarded address', async () => {
  expect(await getStatusFromSecondForwardedAddress(proxiedInstance, 'second@example.com')).toBe(400);
});

test('SIGTERM lets a request on a keep-alive connection finish, then exits with status 0', async () => {
  const { child, url } = await startInstance();
  const exited = once(child, 'exit');
  const request = createHttpRequest(`${url}/auth/verify`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');

  child.kill('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${url}/health/live`)).rejects.toThrow(), WAIT_OPTIONS);
  request.end(JSON.stringify({ email: 'third@example.com', code: '000000' }));
  const [response] = await once(request, 'response');
  response.resume();

  expect(response.statusCode).toBe(400);
  expect(await exited).toEqual([0, null]);
});
