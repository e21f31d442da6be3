import { z } from 'zod';

export function getStyleNonce(): string {
  return document.querySelector<HTMLMetaElement>('meta[property="csp-nonce"]')?.nonce ?? '';
}

// Zod otherwise probes `new Function` when a schema is created, which the policy reports as a violation.
z.config({ jitless: true });

// react-remove-scroll, which Mantine's dialogs use, reads the nonce of its style element from this global.
Object.assign(globalThis, { __webpack_nonce__: getStyleNonce() });
