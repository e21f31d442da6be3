import type { MaskedPayoutDetails } from '@halal/contracts/payout-details';
import type { Context } from '../../infrastructure/context.ts';
import { queryRows, type Database } from '../../infrastructure/database.ts';
import { loadUserWithRoles, type UserRow } from '../auth/users.ts';
import type { PayeeRow } from '../settlements/payees.ts';
import { decryptPayoutDetails, maskPayoutDetails } from '../settlements/payout-details.ts';
import { EXPORT_SECTIONS } from './export-sections.ts';

type JsonObject = Record<string, unknown>;

function convertKeysToCamelCase(row: JsonObject): JsonObject {
  const entries = Object.entries(row).map(([columnName, value]) => [
    columnName.replaceAll(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
    value,
  ]);
  return Object.fromEntries(entries);
}

async function listMaskedPayoutAccounts(
  context: Context,
  database: Database,
  userId: string,
): Promise<(MaskedPayoutDetails & { businessId: string })[]> {
  const payees = await database<PayeeRow>('payees').where({ owner_id: userId });
  return payees.flatMap(({ business_id: businessId, encrypted_payout_details: encryptedDetails }) =>
    encryptedDetails ? [{ businessId, ...maskPayoutDetails(decryptPayoutDetails(context, encryptedDetails)) }] : [],
  );
}

/** Returns everything that is stored about `user`. The sections are read from one snapshot. */
export function exportPersonalData(context: Context, user: UserRow): Promise<JsonObject> {
  return context.database.transaction(
    async (transaction) => {
      const personalData: JsonObject = {
        exportedAt: context.clock.now(),
        profile: await loadUserWithRoles(transaction, user),
      };
      for (const { name, sql } of EXPORT_SECTIONS) {
        const rows = await queryRows<JsonObject>(transaction, sql, { userId: user.id });
        personalData[name] = rows.map(convertKeysToCamelCase);
      }
      personalData.payoutAccounts = await listMaskedPayoutAccounts(context, transaction, user.id);
      return personalData;
    },
    { isolationLevel: 'repeatable read', readOnly: true },
  );
}
