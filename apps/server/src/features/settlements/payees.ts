import type { MaskedPayoutDetails, PayoutDetails } from '@halal/contracts/payout-details';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow, type Database, type DatabaseTransaction } from '../../infrastructure/database.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import { decryptPayoutDetails, encryptPayoutDetails, maskPayoutDetails } from './payout-details.ts';

export interface PayeeRow {
  id: string;
  business_id: string;
  /** Null once the owner has deleted their account. */
  owner_id: string | null;
  encrypted_payout_details: string | null;
}

export type LockedPayee = PayeeRow & Pick<BusinessRow, 'time_zone'>;

export interface PayoutAccount {
  businessId: string;
  ownerId: string;
  details: PayoutDetails;
}

export function findPayee(database: Database, businessId: string, ownerId: string): Promise<PayeeRow | undefined> {
  return database<PayeeRow>('payees').where({ business_id: businessId, owner_id: ownerId }).first();
}

export async function findCurrentPayee(
  database: Database,
  business: Pick<BusinessRow, 'id' | 'owner_id'>,
): Promise<PayeeRow | undefined> {
  return business.owner_id === null ? undefined : findPayee(database, business.id, business.owner_id);
}

/** Returns the id of the payee of a new payment to `business`, or undefined if it has no owner. */
export async function ensurePayee(
  database: Database,
  business: Pick<BusinessRow, 'id' | 'owner_id'>,
): Promise<string | undefined> {
  if (business.owner_id === null) return undefined;

  const key = { business_id: business.id, owner_id: business.owner_id };
  // The lock makes `releasePayee` wait for the new payment, so that it keeps the payout details for it.
  const findLockedPayee = (): Promise<PayeeRow | undefined> =>
    database<PayeeRow>('payees').where(key).forKeyShare().first();
  const payee = await findLockedPayee();
  if (payee) return payee.id;

  // Inserts nothing if the owner's account was deleted after `business` was read.
  await database.raw(
    `insert into payees (business_id, owner_id)
     select :business_id, id from users where id = :owner_id for key share
     on conflict do nothing`,
    key,
  );
  return (await findLockedPayee())?.id;
}

/** Every change to a payee's settlements holds this lock, so a line is never added to a week that is closing. */
export async function lockPayee(transaction: DatabaseTransaction, payeeId: string): Promise<LockedPayee> {
  const rows = await transaction('payees')
    .join('businesses', 'businesses.id', 'payees.business_id')
    .where('payees.id', payeeId)
    .forNoKeyUpdate('payees')
    .select<LockedPayee[]>('payees.*', 'businesses.time_zone');
  return getOnlyRow(rows);
}

export async function setPayoutAccount(
  context: Context,
  transaction: DatabaseTransaction,
  { businessId, ownerId, details }: PayoutAccount,
): Promise<void> {
  await transaction<PayeeRow>('payees')
    .insert({
      business_id: businessId,
      owner_id: ownerId,
      encrypted_payout_details: encryptPayoutDetails(context, details),
    })
    .onConflict(['business_id', 'owner_id'])
    .merge(['encrypted_payout_details']);
}

export async function findMaskedPayoutAccount(
  context: Context,
  database: Database,
  business: Pick<BusinessRow, 'id' | 'owner_id'>,
): Promise<MaskedPayoutDetails | null> {
  const payee = await findCurrentPayee(database, business);
  if (!payee?.encrypted_payout_details) return null;
  return maskPayoutDetails(decryptPayoutDetails(context, payee.encrypted_payout_details));
}

/** Erases the payout details of departed owners who are owed nothing and have no payment pending. */
export async function eraseUnneededPayoutDetails(database: Database): Promise<void> {
  await database.raw(`
    update payees set encrypted_payout_details = null
    where id in (
      select id from payees
      where owner_id is null and encrypted_payout_details is not null
        and not exists (
          select from settlements
          where payee_id = payees.id and status in ('open', 'processing', 'failed') and net_minor > 0
        )
        and not exists (select from transactions where payee_id = payees.id and status = 'pending')
      -- A locked payee is being changed, and is left for the next run.
      for no key update skip locked
    )
  `);
}

/** Detaches a deleted user from their payees, which are still paid. Call it after locking their businesses. */
export async function releasePayees(transaction: DatabaseTransaction, userId: string): Promise<void> {
  // `owner_id` is part of a unique key, so this update waits for the lock that `ensurePayee` takes.
  await transaction<PayeeRow>('payees').where({ owner_id: userId }).update({ owner_id: null });
  await eraseUnneededPayoutDetails(transaction);
}
