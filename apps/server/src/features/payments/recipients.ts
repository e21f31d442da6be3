import type { Database } from '../../infrastructure/database.ts';
import { getBusiness } from '../businesses/access.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import { getCauseRow } from '../causes/service.ts';
import type { TransactionRow } from './rows.ts';

/** Who a transaction pays. */
export type Recipient =
  | { type: 'payment'; name: string; business: BusinessRow }
  | { type: 'donation'; name: string; causeId: string };

export async function loadRecipient(database: Database, row: TransactionRow): Promise<Recipient> {
  if (row.business_id !== null) {
    const business = await getBusiness(database, row.business_id);
    return { type: 'payment', name: business.name, business };
  }
  if (row.cause_id === null) throw new Error(`Transaction id=${row.id} has neither business_id nor cause_id`);
  const cause = await getCauseRow(database, row.cause_id);
  return { type: 'donation', name: cause.title, causeId: cause.id };
}
