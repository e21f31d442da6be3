import { createHmac, hkdfSync } from 'node:crypto';

const KEY_LENGTH_BYTES = 32;

/** Derives an independent key for each `purpose` from the `SECRET_KEY` setting. */
export function deriveKey(secretKey: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', purpose, KEY_LENGTH_BYTES));
}

export function computeKeyedHash(secretKey: string, purpose: string, value: string): string {
  return createHmac('sha256', deriveKey(secretKey, purpose)).update(value).digest('base64url');
}
