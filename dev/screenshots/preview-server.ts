import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { startHttpListener, type HttpListener } from '@halal/server/infrastructure/http-listener';
import express from 'express';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../preview');
const BUILD_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

export async function buildPreview(): Promise<void> {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], { cwd: PREVIEW_DIRECTORY });
}

export function servePreview(): Promise<HttpListener> {
  const app = express()
    .use(express.static(BUILD_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: BUILD_DIRECTORY }));
  return startHttpListener(app, 0, '127.0.0.1');
}
