import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startHttpListener } from '../../infrastructure/http-listener.ts';
import { createConsoleRouter } from './routes.ts';

const buildDirectory = await mkdtemp(path.join(tmpdir(), 'halal-console-'));
const indexPath = path.join(buildDirectory, 'index.html');
const listener = await startHttpListener(express().use(createConsoleRouter(buildDirectory)), 0, '127.0.0.1');

beforeEach(async () => {
  await mkdir(path.join(buildDirectory, 'assets'), { recursive: true });
  await writeFile(path.join(buildDirectory, 'assets/index-1a2b.js'), 'export {};');
  await writeFile(indexPath, '<meta nonce="STYLE_NONCE_PLACEHOLDER">');
});

afterAll(async () => {
  await listener.close();
  await rm(buildDirectory, { recursive: true });
});

function fetchPath(urlPath) {
  return fetch(`http://127.0.0.1:${listener.port}${urlPath}`);
}

test.each(['/admin', '/admin/', '/admin/businesses/1/edit', '/admin/applications'])(
  '%s serves index.html',
  async (urlPath) => {
    expect(await (await fetchPath(urlPath)).text()).toMatch(/^<meta nonce=/);
  },
);

test.each(['/admin/api', '/admin/api/unknown', '/admin/assets/removed.js', '/administrator'])(
  '%s is left to later routes',
  async (urlPath) => {
    expect((await fetchPath(urlPath)).status).toBe(404);
  },
);

test('the policy allows neither inline code nor another origin', async () => {
  const policy = (await fetchPath('/admin')).headers.get('content-security-policy');

  expect(policy).toContain("default-src 'none'; script-src 'self';");
  expect(policy).not.toMatch(/unsafe-|https?:|data:|\*/);
});

test('each response has its own nonce, in both the page and the policy', async () => {
  const response = await fetchPath('/admin');
  const [, nonce] = response.headers.get('content-security-policy').match(/'nonce-(.+?)'/);

  expect(await response.text()).toBe(`<meta nonce="${nonce}">`);
  expect(await (await fetchPath('/admin')).text()).not.toContain(nonce);
});

test('assets are cached as immutable', async () => {
  expect((await fetchPath('/admin/assets/index-1a2b.js')).headers.get('cache-control')).toContain('immutable');
});

test('a missing build answers 503 and names the command', async () => {
  await rm(indexPath);

  const response = await fetchPath('/admin');

  expect(response.status).toBe(503);
  expect(await response.text()).toContain('npm run build');
});
