import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../../../admin/dist', import.meta.url));
const NONCE_PLACEHOLDER = 'STYLE_NONCE_PLACEHOLDER';
const NONCE_LENGTH_BYTES = 16;

/** Every path under /admin is a page of the console, except those of the API and the build's assets. */
const PAGE_PATH_PATTERN = /^\/admin(?:\/(?!(?:api|assets)(?:\/|$)).*)?$/i;

/** Has no `upgrade-insecure-requests`, which would break the console on plain HTTP in development. */
function buildContentSecurityPolicy(styleNonce: string): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'self' 'nonce-${styleNonce}'`,
    "font-src 'self'",
    "connect-src 'self'",
    // Evidence needs the bearer token, so the console fetches it and shows it from a blob URL.
    "img-src 'self' blob:",
    'frame-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function createConsoleRouter(buildDirectory = BUILD_DIRECTORY): Router {
  const router = Router();

  // An asset's name holds a hash of its content.
  router.use(
    '/admin/assets',
    express.static(path.join(buildDirectory, 'assets'), {
      redirect: false,
      setHeaders: (response) => response.setHeader('cache-control', 'public, max-age=31536000, immutable'),
    }),
  );

  router.get(PAGE_PATH_PATTERN, async (_request, response) => {
    // Read per request, because `vite build --watch` replaces the file while the server runs.
    const indexPath = path.join(buildDirectory, 'index.html');
    if (!existsSync(indexPath)) {
      response.status(503).type('text').send('The console has not been built yet. Run "npm run build", then reload.');
      return;
    }
    const styleNonce = randomBytes(NONCE_LENGTH_BYTES).toString('base64');
    const html = await readFile(indexPath, 'utf8');
    response.set('content-security-policy', buildContentSecurityPolicy(styleNonce));
    response.type('html').send(html.replace(NONCE_PLACEHOLDER, styleNonce));
  });

  return router;
}
