import type { Context } from '../../infrastructure/context.ts';
import { StartupError } from '../../infrastructure/startup-error.ts';
import { decryptPayoutDetails } from './payout-details.ts';

/** An instance with another `SECRET_KEY` could not read the stored payout details, and would add unreadable ones. */
export async function assertSecretKeyUnchanged(context: Context): Promise<void> {
  const [encryptedDetails] = await context
    .database('payees')
    .whereNotNull('encrypted_payout_details')
    .limit(1)
    .pluck<string[]>('encrypted_payout_details');
  if (!encryptedDetails) return;
  try {
    decryptPayoutDetails(context, encryptedDetails);
  } catch {
    throw new StartupError('SECRET_KEY does not decrypt the stored payout details. See docs/operations.md.');
  }
}
