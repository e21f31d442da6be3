import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { payoutDetailsSchema, type MaskedPayoutDetails, type PayoutDetails } from '@halal/contracts/payout-details';
import type { Context } from '../../infrastructure/context.ts';
import { deriveKey } from '../../infrastructure/secrets.ts';

const ALGORITHM = 'aes-256-gcm';
const KEY_PURPOSE = 'payout-details';
const IV_LENGTH_BYTES = 12;
const TAG_LENGTH_BYTES = 16;
const VISIBLE_CHARACTER_COUNT = 4;

/** Returns the initialization vector, authentication tag and ciphertext as one base64 string. */
export function encryptPayoutDetails({ config }: Context, details: PayoutDetails): string {
  const iv = randomBytes(IV_LENGTH_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(config.SECRET_KEY, KEY_PURPOSE), iv);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(details)), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64');
}

/** Throws if `encryptedDetails` was altered, or was encrypted under another `SECRET_KEY`. */
export function decryptPayoutDetails({ config }: Context, encryptedDetails: string): PayoutDetails {
  const bytes = Buffer.from(encryptedDetails, 'base64');
  const ciphertextOffset = IV_LENGTH_BYTES + TAG_LENGTH_BYTES;
  const key = deriveKey(config.SECRET_KEY, KEY_PURPOSE);
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_LENGTH_BYTES));
  decipher.setAuthTag(bytes.subarray(IV_LENGTH_BYTES, ciphertextOffset));
  const plaintext = Buffer.concat([decipher.update(bytes.subarray(ciphertextOffset)), decipher.final()]);
  return payoutDetailsSchema.parse(JSON.parse(plaintext.toString()));
}

export function maskPayoutDetails(details: PayoutDetails): MaskedPayoutDetails {
  return {
    accountHolder: details.accountHolder,
    maskedAccountNumber: `•••• ${details.accountNumber.slice(-VISIBLE_CHARACTER_COUNT)}`,
  };
}
