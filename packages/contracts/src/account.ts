import { z } from 'zod';
import { signInCodeSchema } from './auth.ts';
import type { ApiClient } from './client.ts';

const EXPORT_TIMEOUT_MS = 60_000;

/** `code` comes from `requestSignInCode` for the account's own address. */
export const deleteAccountBodySchema = z.object({ code: signInCodeSchema });
export type DeleteAccountBody = z.infer<typeof deleteAccountBodySchema>;

export async function deleteAccount(client: ApiClient, body: DeleteAccountBody): Promise<void> {
  await client.send({ method: 'POST', path: '/me/deletion', body });
}

/** Resolves with the text of a JSON file, which the app saves without parsing. */
export function downloadPersonalData(client: ApiClient): Promise<string> {
  return client.requestText({ method: 'GET', path: '/me/export', timeoutMs: EXPORT_TIMEOUT_MS });
}
